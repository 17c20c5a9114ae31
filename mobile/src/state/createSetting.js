import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { showSaveFailure } from "./toast.js";

/** One small record in async-storage. Like a collection, it takes a failed write back. */
export function createSetting(key, defaults) {
  const useValue = create(() => defaults);
  let stored = defaults;

  async function replace(value) {
    useValue.setState(value, true);
    try {
      await AsyncStorage.setItem(key, JSON.stringify(value));
      stored = value;
      return true;
    } catch {
      if (useValue.getState() === value) useValue.setState(stored, true);
      showSaveFailure();
      return false;
    }
  }

  return {
    useValue,
    value: useValue.getState,
    subscribe: useValue.subscribe,
    async load() {
      stored = { ...defaults, ...JSON.parse(await AsyncStorage.getItem(key)) };
      useValue.setState(stored, true);
    },
    update: (fields) => replace({ ...useValue.getState(), ...fields }),
    reset: () => replace(defaults),
  };
}
