import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { themedStyles, usePalette } from '../hooks/useStyles';
import { RADIUS } from '../theme/measures';
import { MAX_TEXT_SCALE, TYPE } from '../theme/typography';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { InSheetContext } from './Sheet';
import { Text } from './Text';

export type InputProps = TextInputProps & {
  label: string;
  ref?: Ref<TextInput>;
};

/** A bare text input in the app's type, for composers and search bars that draw their own frame. */
export function Input({ label, style, ...props }: InputProps) {
  const styles = useStyles();
  // The sheet's own input lifts it over the keyboard, and throws on blur in a browser.
  const Native = (
    use(InSheetContext) && Platform.OS !== 'web'
      ? BottomSheetTextInput
      : TextInput
  ) as typeof TextInput;
  return (
    <Native
      aria-label={label}
      placeholderTextColor={usePalette().quiet}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

type FieldProps = InputProps & { error?: string; hint?: string };

export function Field({
  error,
  hint,
  secureTextEntry,
  style,
  onBlur,
  ...props
}: FieldProps) {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="section">{props.label}</Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!error && styles.invalid,
          isFocused && !!error && styles.invalidRing,
        ]}
      >
        <Input
          {...props}
          secureTextEntry={secureTextEntry && !isRevealed}
          style={[styles.framed, style]}
          onFocus={() => setFocused(true)}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
        />
        {secureTextEntry && (
          <IconButton
            kind="plain"
            size={44}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        hint && (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

type FormFieldProps<Values extends FieldValues> = FieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `Field` bound to react-hook-form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = themedStyles(palette => ({
  // The frame around an input shows its focus.
  input: {
    ...TYPE.input,
    color: palette.text,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.field,
  },
  focused: {
    borderColor: palette.action,
    boxShadow: `0 0 0 1px ${palette.action}`,
  },
  invalid: { borderColor: palette.error },
  invalidRing: { boxShadow: `0 0 0 1px ${palette.error}` },
  framed: {
    flex: 1,
    minHeight: 46,
    paddingVertical: 10,
    paddingHorizontal: 12,
  },
}));
