import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { usePalette } from '../hooks/useStyles';
import type { ColorName } from '../theme/palette';

export type IconName = IoniconsIconName;

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Glyph({
  name,
  size = 20,
  color = 'text',
  style,
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}) {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[color]}
      style={style}
    />
  );
});
