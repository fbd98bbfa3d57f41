import AsyncStorage from "@react-native-async-storage/async-storage";

/** The contract is in `sync/store/layout.js`. */
export const storage = {
  keys: () => AsyncStorage.getAllKeys(),

  async read(keys) {
    const found = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => found.get(key) ?? null);
  },

  async write(steps) {
    for (const step of steps) {
      const put = [...step].filter(([, value]) => value !== null);
      const removed = [...step.keys()].filter((key) => step.get(key) === null);
      if (put.length > 0) await AsyncStorage.multiSet(put);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    }
  },
};
