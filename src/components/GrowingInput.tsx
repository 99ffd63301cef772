import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Input, type InputProps } from './Field';

// A browser starts with two rows. On a phone the same prop would cap the input at one.
const ONE_ROW = Platform.OS === 'web' && { numberOfLines: 1 };

/** A multi-line input as tall as its text, within limits. */
export function GrowingInput({
  minHeight,
  maxHeight,
  style,
  ...props
}: InputProps & { minHeight: number; maxHeight: number }) {
  const [contentHeight, setContentHeight] = useState(0);
  const needed = props.value
    ? Math.min(maxHeight, Math.max(minHeight, contentHeight))
    : minHeight;
  return (
    <Input
      {...props}
      multiline
      {...ONE_ROW}
      onContentSizeChange={event =>
        setContentHeight(event.nativeEvent.contentSize.height)
      }
      style={[styles.input, { minHeight: needed, maxHeight }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: 11, paddingBottom: 11 },
});
