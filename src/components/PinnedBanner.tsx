import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/measures';
import { Banner } from './Banner';
import { Pinned } from './TextScale';

/** Goes above a screen's scrolling part, so that it is seen however far that is scrolled. */
export function PinnedBanner(props: ComponentProps<typeof Banner>) {
  return (
    <Pinned>
      <View style={styles.place}>
        <Banner {...props} />
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
