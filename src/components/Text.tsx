import { Text as NativeText, type TextProps } from 'react-native';
import { usePalette } from '../hooks/useStyles';
import type { ColorName } from '../theme/palette';
import { FONTS, TYPE, type Variant, type Weight } from '../theme/typography';

type Props = TextProps & {
  variant?: Variant;
  color?: ColorName;
  weight?: Weight;
};

export function Text({
  variant = 'text',
  color = 'text',
  weight,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TYPE[variant],
        { color: palette[color] },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
}
