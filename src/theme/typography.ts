import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import italic from '@expo-google-fonts/inter/400Regular_Italic/Inter_400Regular_Italic.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { StyleSheet } from 'react-native';

/** Android picks a weight by family name and iOS slants nothing itself, so each face is a family. */
export const FONTS = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};
export type Weight = keyof typeof FONTS;

export const FONT_ASSETS = {
  [FONTS.regular]: regular,
  [FONTS.italic]: italic,
  [FONTS.medium]: medium,
  [FONTS.semibold]: semibold,
  [FONTS.bold]: bold,
};

function face(
  weight: Weight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = -0.1,
) {
  return { fontFamily: FONTS[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPE = StyleSheet.create({
  metric: face('bold', 34, 40, -0.8),
  display: face('bold', 28, 34, -0.6),
  title: face('bold', 22, 28, -0.5),
  header: face('bold', 18, 24, -0.3),
  body: face('regular', 17, 25),
  row: face('semibold', 16, 22, -0.2),
  input: face('regular', 16, 22),
  text: face('regular', 15, 21),
  section: face('semibold', 14, 20),
  caption: face('regular', 13, 18, 0),
  small: face('regular', 12, 16, 0),
  badge: face('semibold', 11, 15, 0),
});
export type Variant = keyof typeof TYPE;

export const MAX_TEXT_SCALE = 2;
export const PINNED_TEXT_SCALE = 1.3;
/** Type that starts large grows less, as the system's own does, and still ends larger than the body. */
export const LARGE_TYPE_SCALES: Partial<Record<Variant, number>> = {
  metric: 1.3,
  display: 1.4,
  title: 1.6,
};
