import { memo, useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { InboxItem } from '../../../domain/records/inboxItem';

type Props = {
  item: InboxItem;
  top: number;
  minHeight: number;
  /** The room that the list has left for it. */
  height: number;
  drawRow(item: InboxItem): ReactNode;
  onMisfit(itemId: string, height: number): void;
};

export const Cell = memo(function PlacedRow({
  item,
  top,
  minHeight,
  height,
  drawRow,
  onMisfit,
}: Props) {
  const view = useRef<View>(null);

  function checkFit() {
    const drawn = view.current?.offsetHeight ?? height;
    // Rounding to the screen's pixels moves a height by up to a point.
    if (Math.abs(drawn - height) > 1) {
      onMisfit(item.id, drawn);
    }
  }
  // Before it is painted, so that no row is seen over another.
  useLayoutEffect(checkFit);

  return (
    <View
      ref={view}
      style={[styles.cell, { top, minHeight }]}
      onLayout={checkFit}
    >
      {drawRow(item)}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', width: '100%' },
});
