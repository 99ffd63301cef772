import { useRef, useState, type PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';
import { Pinned } from '../../components/TextScale';
import { useBottomInset } from '../../hooks/useBottomSpace';
import { themedStyles } from '../../hooks/useStyles';
import { GUTTER } from '../../theme/measures';

/** Holds the reply box. Where that would crowd out the conversation it scrolls, starting at Send. */
export function Dock({
  isTyping,
  children,
}: PropsWithChildren<{ isTyping: boolean }>) {
  const styles = useStyles();
  const [isScrolled, setScrolled] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const bottomInset = useBottomInset();
  const showEnd = () => scroller.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroller}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      onLayout={showEnd}
      onContentSizeChange={showEnd}
      scrollEventThrottle={50}
      onScroll={event => setScrolled(event.nativeEvent.contentOffset.y > 1)}
      style={[styles.dock, isScrolled && styles.ruled]}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: isTyping ? GUTTER / 2 : bottomInset },
      ]}
    >
      <Pinned>{children}</Pinned>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  dock: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '66%',
    marginTop: 4,
    borderTopWidth: 1,
    borderColor: palette.canvas,
  },
  ruled: { borderColor: palette.fieldOutline },
  content: { gap: 8, paddingHorizontal: GUTTER },
}));
