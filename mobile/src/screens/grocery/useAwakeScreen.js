import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { AppState } from "react-native";

// A device that is saving power may refuse. The screen then dims as usual, and the list still works.
const acceptRefusal = () => {};

/** Keeps the screen on. A browser lets go when its tab is hidden, so each return asks again. */
export function useAwakeScreen() {
  useEffect(() => {
    const ask = () => activateKeepAwakeAsync().catch(acceptRefusal);
    let request = ask();
    const listener = AppState.addEventListener("change", (state) => {
      if (state === "active") request = ask();
    });
    return () => {
      listener.remove();
      request.then(() => deactivateKeepAwake()).catch(acceptRefusal);
    };
  }, []);
}
