import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { logoOf } from '../../data/account';
import type { Workspace } from '../../domain/records/account';
import { useLocalValue } from '../../hooks/useLocalValue';
import { usePalette } from '../../hooks/useStyles';
import { inkOn } from '../../theme/brand';
import { initialsOf } from '../Avatar';
import { Text } from '../Text';

/** The brand's logo, or its initials on its first colour. Square, where people are round. */
export function WorkspaceMark({
  workspace: { id, name, brandKit },
  size = 42,
}: {
  workspace: Workspace;
  size?: number;
}) {
  const palette = usePalette();
  const [logo] = useLocalValue(logoOf(id));
  const backgroundColor = logo
    ? palette.markGround
    : brandKit.colors[0] ?? palette.action;
  return (
    <View
      aria-hidden
      style={[
        styles.mark,
        {
          width: size,
          height: size,
          borderRadius: size * 0.3,
          backgroundColor,
          borderColor: palette.outline,
        },
      ]}
    >
      {logo ? (
        <Image
          source={logo}
          contentFit="contain"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{
            color: inkOn(backgroundColor),
            fontSize: Math.max(9, size * 0.36),
            lineHeight: size * 0.6,
          }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
  },
});
