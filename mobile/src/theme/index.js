import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { palettes } from "./palettes.js";

export * from "./scales.js";
export * from "./typography.js";

const PaletteContext = createContext(palettes.light);

/** Follows the system's light or dark setting, with one subscription for the whole app. */
export function SystemPalette({ children }) {
  const palette = useColorScheme() === "dark" ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => useContext(PaletteContext);

/** Gives a hook for styles that are built once for each palette. */
export function themedStyles(build) {
  const built = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!built.has(palette)) built.set(palette, StyleSheet.create(build(palette)));
    return built.get(palette);
  };
}
