import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import type { PlatformDef } from '../../domain/records/platform';
import { layout } from '../../theme/measures';
import { PlatformDisc } from './PlatformDisc';

const MIN_TEXT_WIDTH = 80;

type Props = PropsWithChildren<{
  platform: PlatformDef;
  detail?: ReactNode;
  menu?: ReactNode;
}>;

/** A row whose badges and buttons drop below the name on a small phone or with large text. */
export function PlatformLine({ platform, detail, menu, children }: Props) {
  const minWidth =
    MIN_TEXT_WIDTH * Math.min(2, useWindowDimensions().fontScale);
  return (
    <View style={styles.line}>
      <PlatformDisc platformKey={platform.key} />
      <View style={[layout.fill, layout.wrap, styles.middle]}>
        <View style={[layout.fill, { minWidth }]}>
          <Text variant="row">{platform.name}</Text>
          {detail}
        </View>
        <View style={layout.row}>{children}</View>
      </View>
      {menu && <View style={styles.menu}>{menu}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: 7,
    paddingHorizontal: 14,
  },
  middle: { rowGap: 2 },
  // Its touch target reaches into the gaps on both sides.
  menu: { marginHorizontal: -11 },
});
