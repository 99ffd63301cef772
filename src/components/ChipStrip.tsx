import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../hooks/useStyles';
import { GUTTER, layout } from '../theme/measures';
import { Icon } from './Icon';
import { Pinned } from './TextScale';
import { Touchable } from './Touchable';

type Props = PropsWithChildren<{
  /** For when the chosen chip is among the last. */
  showsEnd?: boolean;
  style?: ViewProps['style'];
}>;

/** Chips in a row that scrolls. An arrow shows while some are past the edge, where a gap could hide them. */
export function ChipStrip({ children, showsEnd, style }: Props) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setAtStart] = useState(true);
  const overflows = contentWidth - GUTTER > width;
  useEffect(() => {
    if (showsEnd && overflows) {
      scroller.current?.scrollToEnd({ animated });
    } else {
      scroller.current?.scrollTo({ x: 0, animated });
    }
  }, [showsEnd, overflows, animated]);

  return (
    <View style={style}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={next => setContentWidth(next)}
        onScroll={event =>
          setAtStart(event.nativeEvent.contentOffset.x < GUTTER)
        }
        contentContainerStyle={[layout.row, styles.chips]}
      >
        <Pinned>{children}</Pinned>
      </ScrollView>
      {isAtStart && overflows && (
        <Touchable
          label="Scroll to the rest"
          onPress={() => scroller.current?.scrollToEnd({ animated })}
          style={styles.more}
          shape={styles.arrow}
        >
          <Icon name="chevron-forward" size={18} color="quiet" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chips: { gap: 6, paddingHorizontal: GUTTER },
  more: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
  },
  arrow: {
    flex: 1,
    alignSelf: 'flex-end',
    paddingStart: 2,
    paddingEnd: 10,
    justifyContent: 'center',
    backgroundColor: palette.canvas,
    boxShadow: `-10px 0 8px -4px ${palette.canvas}`,
  },
}));
