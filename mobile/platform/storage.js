import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAtomicStorage } from "@/sync/store/atomicStorage";

/** The contract is in `sync/store/layout.js`. */
export const storage = createAtomicStorage(AsyncStorage);
