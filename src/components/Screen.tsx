import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomSpace } from '../hooks/useBottomSpace';
import { themedStyles } from '../hooks/useStyles';
import { GUTTER, layout, READING_WIDTH } from '../theme/measures';

/** The canvas, clear of the status bar and notches, at reading width on a tablet. */
export function Screen({
  children,
  maxWidth = READING_WIDTH,
}: PropsWithChildren<{ maxWidth?: number }>) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        useStyles().canvas,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={[layout.fill, layout.readingColumn, { maxWidth }]}>
        {children}
      </View>
    </View>
  );
}

/** A screen's scrolling part. It keeps the focused field above the keyboard. */
export function ScreenBody({
  children,
  style,
}: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const paddingBottom = useBottomSpace();
  return (
    <KeyboardAwareScrollView
      // A keyboard can then scroll it while it holds no control.
      tabIndex={0}
      bottomOffset={72}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useStyles().body, { paddingBottom }, style]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  canvas: { flex: 1, backgroundColor: palette.canvas },
  body: { flexGrow: 1, gap: 12, paddingTop: 4, paddingHorizontal: GUTTER },
}));
