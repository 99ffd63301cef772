import { memo, use } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import type { ColorName } from '../theme/palette';
import {
  FONTS,
  LARGE_TYPE_SCALES,
  TYPE,
  type Variant,
  type Weight,
} from '../theme/typography';
import { MaxTextScaleContext } from './TextScale';

type Props = TextProps & {
  variant?: Variant;
  color?: ColorName;
  weight?: Weight;
};

export const Text = memo(function ThemedText({
  variant = 'text',
  color = 'text',
  weight,
  style,
  ...props
}: Props) {
  const colors = useColors();
  const maxScale = Math.min(
    use(MaxTextScaleContext),
    LARGE_TYPE_SCALES[variant] ?? Infinity,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        TYPE[variant],
        colors[color],
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
    />
  );
});

const useColors = themedStyles(palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [name, { color }]),
  ),
);
