import { StyleSheet } from 'react-native';

export const GUTTER = 16;
export const TOUCH_TARGET = 44;
export const HEADER_CIRCLE = 48;
export const TAB_BAR_HEIGHT = 60;
export const READING_WIDTH = 720;
export const RADIUS = {
  badge: 4,
  field: 8,
  button: 10,
  card: 14,
  composer: 26,
  sheet: 32,
  capsule: 999,
};
export const PRESS_SPRING = { mass: 0.3, stiffness: 600, damping: 20 };

/** Arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  stack: { gap: 12 },
  tightStack: { gap: 4 },
  pressed: { opacity: 0.6 },
  centeredText: { textAlign: 'center' },
  readingColumn: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
  },
});
