import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import type { Palette, Scheme } from '../theme/palette';

export function usePalette(): Palette {
  return useAppearance().palette;
}

/** Makes a hook for a stylesheet that depends on the palette. It is built once for each scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette, scheme: Scheme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const { scheme, palette } = useAppearance();
    return (sheets[scheme] ??= StyleSheet.create(build(palette, scheme)));
  };
}
