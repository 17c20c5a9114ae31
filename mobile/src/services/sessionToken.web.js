const KEY = "sessionToken";

// A browser has no keychain.
export const sessionToken = {
  read: async () => localStorage.getItem(KEY),
  keep: async (token) => localStorage.setItem(KEY, token),
  forget: async () => localStorage.removeItem(KEY),
};
