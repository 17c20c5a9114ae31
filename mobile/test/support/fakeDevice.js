// The parts of the phone that a test sets: its connection and its keychain.
import { create } from "zustand";

const useConnection = create(() => ({ isConnected: true }));

export const device = {
  keychain: new Map(),
  /** Call inside `act` while the app is open. */
  setOnline: (isConnected) => useConnection.setState({ isConnected }),
  reset() {
    device.keychain.clear();
    device.setOnline(true);
  },
};

export const netInfo = {
  configure() {},
  refresh: async () => useConnection.getState(),
  useNetInfo: () => useConnection(),
};

export const secureStore = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void device.keychain.set(key, value),
  deleteItemAsync: async (key) => void device.keychain.delete(key),
};
