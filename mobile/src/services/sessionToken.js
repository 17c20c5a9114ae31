import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "sessionToken";

export const sessionToken = {
  read: () => getItemAsync(KEY),
  keep: (token) => setItemAsync(KEY, token),
  forget: () => deleteItemAsync(KEY),
};
