import { useEffect, useMemo, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const MARGIN = 12;

/**
 * Scrolls a conversation to the message being answered, or to its end for a reply that has not
 * gone through. It holds that place as context loads and the reply box grows, until it is touched.
 */
export function useKeptInView(unsettledReplyId?: string) {
  const ref = useRef<ScrollView>(null);
  const keeper = useMemo(() => {
    const heights = { view: Infinity, item: 0, throughItem: 0 };
    let target: 'item' | 'end' | undefined = 'item';

    function scroll() {
      const { view, item, throughItem } = heights;
      if (target === 'end') {
        ref.current?.scrollToEnd({ animated: false });
      } else if (target === 'item') {
        const y = Math.max(0, throughItem - Math.max(item, view - MARGIN));
        ref.current?.scrollTo({ y, animated: false });
      }
    }
    const measure =
      (part: keyof typeof heights) => (event: LayoutChangeEvent) => {
        heights[part] = event.nativeEvent.layout.height;
        scroll();
      };
    const letGo = () => {
      target = undefined;
    };

    return {
      showEnd() {
        target = 'end';
        scroll();
      },
      onItemLayout: measure('item'),
      onLayoutThroughItem: measure('throughItem'),
      scroller: {
        ref,
        onLayout: measure('view'),
        onContentSizeChange: scroll,
        onTouchStart: letGo,
        onPointerDown: letGo,
      },
    };
  }, []);

  useEffect(() => {
    if (unsettledReplyId) {
      keeper.showEnd();
    }
  }, [keeper, unsettledReplyId]);
  return keeper;
}
