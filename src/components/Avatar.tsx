import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { usePalette } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { AVATAR_TINTS } from '../theme/palette';
import { PlatformMark } from './PlatformMark';
import { Text } from './Text';

type Props = {
  name: string;
  picture?: string | null;
  platformKey?: string;
  size?: number;
};

export function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? ['?'];
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

const CornerMark = memo(function Mark({
  platformKey,
}: {
  platformKey: string;
}) {
  const backgroundColor = usePalette().markGround;
  return (
    <View style={[styles.circle, styles.mark, { backgroundColor }]}>
      <PlatformMark platformKey={platformKey} size={11} isOnWhite />
    </View>
  );
});

export function Avatar({ name, picture, platformKey, size = 42 }: Props) {
  const tints = AVATAR_TINTS[useAppearance().scheme];
  const [backgroundColor, color] =
    tints[
      Array.from(name).reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
        tints.length
    ] ?? [];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant={size < 36 ? 'badge' : 'section'}
        allowFontScaling={false}
        style={{ color }}
      >
        {initialsOf(name)}
      </Text>
      {!!picture && (
        <Image
          source={picture}
          recyclingKey={picture}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, styles.circle]}
        />
      )}
      {platformKey && <CornerMark platformKey={platformKey} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.capsule,
  },
  mark: { position: 'absolute', end: -5, bottom: -5, width: 20, height: 20 },
});
