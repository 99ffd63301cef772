import { useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { themedStyles } from '../hooks/useStyles';
import { GUTTER, layout } from '../theme/measures';
import { IconButton } from './IconButton';

type Props = PropsWithChildren<
  Pick<ViewProps, 'role' | 'aria-label' | 'style'>
>;

/** Chips in a row that scrolls. An arrow shows while some are past the edge, where a gap could hide them. */
export function ChipStrip({ children, style, ...group }: Props) {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [width, setWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setAtStart] = useState(true);

  return (
    <View style={style}>
      <ScrollView
        {...group}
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
        {children}
      </ScrollView>
      {isAtStart && contentWidth - GUTTER > width && (
        <View style={styles.more}>
          <IconButton
            kind="plain"
            size={36}
            icon="chevron-forward"
            label="Scroll to the rest"
            onPress={() => scroller.current?.scrollToEnd({ animated })}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  chips: { paddingHorizontal: GUTTER },
  more: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    end: 0,
    justifyContent: 'center',
    backgroundColor: palette.canvas,
    boxShadow: `-10px 0 8px -4px ${palette.canvas}`,
  },
}));
