import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { palettes } from "../design/colors";
import { usePreferences } from "../storage/preferences";

const PaletteContext = createContext(palettes.light);

export function PaletteProvider({ children }) {
  const appearance = usePreferences((state) => state.appearance);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? system : appearance;
  return <PaletteContext value={palettes[scheme]}>{children}</PaletteContext>;
}

export function usePalette() {
  return use(PaletteContext);
}

// Makes a hook whose styles are built once for each theme, however many components use it.
export function themedStyles(describe) {
  const sheets = new Map();
  function sheetFor(palette) {
    if (!sheets.has(palette))
      sheets.set(palette, StyleSheet.create(describe(palette)));
    return sheets.get(palette);
  }
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
