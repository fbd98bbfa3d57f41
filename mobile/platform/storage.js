import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAtomicStorage } from "@/sync/store/atomicStorage";

const storage = createAtomicStorage(AsyncStorage);

/** Every place shares one storage, whose contract is in `sync/store/layout.js`. */
export const openStorage = () => storage;
