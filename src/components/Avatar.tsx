import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { AVATAR_TINTS } from '../theme/palette';
import { PlatformMark } from './PlatformMark';
import { Text } from './Text';

type Props = {
  name: string;
  picture?: string | null;
  platformKey?: string;
  size?: keyof typeof DISCS;
  style?: StyleProp<ViewStyle>;
};

export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({
  name,
  picture,
  platformKey,
  size = 42,
  style,
}: Props) {
  const styles = useStyles();
  const tints = Object.values(useTints());
  const tint =
    tints[
      Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
        tints.length
    ];
  return (
    <View aria-hidden style={[BOXES[size], style]}>
      <Text
        variant={size < 36 ? 'badge' : 'section'}
        allowFontScaling={false}
        style={[DISCS[size], tint]}
      >
        {initialsOf(name)}
      </Text>
      {!!picture && (
        <Image
          source={picture}
          recyclingKey={picture}
          accessibilityLabel=""
          style={styles.picture}
        />
      )}
      {platformKey && (
        <PlatformMark
          platformKey={platformKey}
          size={11}
          isOnWhite
          style={styles.mark}
        />
      )}
    </View>
  );
}

const box = (size: number) => ({ width: size, height: size });
/** A text that is its own circle, because every view of an inbox row slows scrolling. */
const disc = (size: number) =>
  ({
    ...box(size),
    lineHeight: size,
    textAlign: 'center',
    borderRadius: RADIUS.capsule,
  } as const);

const BOXES = StyleSheet.create({ 32: box(32), 38: box(38), 42: box(42) });
const DISCS = StyleSheet.create({ 32: disc(32), 38: disc(38), 42: disc(42) });

const useTints = themedStyles((_, scheme) =>
  Object.fromEntries(
    AVATAR_TINTS[scheme].map(([backgroundColor, color]) => [
      backgroundColor,
      { backgroundColor, color },
    ]),
  ),
);

const useStyles = themedStyles(palette => ({
  picture: { position: 'absolute', inset: 0, borderRadius: RADIUS.capsule },
  mark: {
    ...disc(20),
    position: 'absolute',
    end: -5,
    bottom: -5,
    backgroundColor: palette.markGround,
  },
}));
