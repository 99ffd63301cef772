import { FontAwesome6 } from '@react-native-vector-icons/fontawesome6/static';
import brandGlyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_brand.json';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { usePlatform } from '../hooks/usePlatforms';
import { usePalette } from '../hooks/useStyles';
import { PALETTES } from '../theme/palette';
import { Icon } from './Icon';

type Props = {
  platformKey: string;
  size?: number;
  isOnWhite?: boolean;
  style?: StyleProp<TextStyle>;
};

export const PlatformMark = memo(function Mark({
  platformKey,
  size = 16,
  isOnWhite,
  style,
}: Props) {
  const { glyph, color } = usePlatform(platformKey).mark;
  const palette = usePalette();
  if (!(glyph in brandGlyphs)) {
    return (
      <Icon name="globe-outline" size={size} color="quiet" style={style} />
    );
  }
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="brand"
      name={glyph as keyof typeof brandGlyphs}
      size={size}
      color={color ?? (isOnWhite ? PALETTES.light : palette).heading}
      style={style}
    />
  );
});
