import { useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View, type TextInput } from 'react-native';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { GrowingInput } from '../../components/GrowingInput';
import { IconButton } from '../../components/IconButton';
import { Markdown } from '../../components/Markdown';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { ContentForm } from '../../domain/contentForm';
import {
  insertLink,
  toggleEmphasis,
  toggleLines,
  type Edited,
  type Selection,
} from '../../domain/formatting';
import { themedStyles } from '../../hooks/useStyles';
import { RADIUS, TOUCH_TARGET } from '../../theme/measures';
import { TYPE } from '../../theme/typography';
import { AddressForm } from '../pipeline/AddressForm';

const TITLE_HEIGHT = { minHeight: TOUCH_TARGET, maxHeight: 128 };
// A long body scrolls inside, so the formatting bar stays above the keyboard.
const BODY_HEIGHT = { minHeight: 154, maxHeight: 242 };

/** The title and the Markdown body, with its formatting bar and preview. */
export function WritingCard({
  control,
  isNew,
}: {
  control: Control<ContentForm>;
  isNew: boolean;
}) {
  const styles = useStyles();
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const text = body.field.value;
  const input = useRef<TextInput>(null);
  const selection = useRef({ start: text.length, end: text.length });
  // Set only just after formatting: a selection that is always controlled fights the keyboard.
  const [placed, place] = useState<Selection>();
  const [isPreviewing, setPreviewing] = useState(false);
  const [isLinking, setLinking] = useState(false);

  function format(change: (edited: Edited) => Edited) {
    const next = change({ text, selection: selection.current });
    input.current?.focus();
    body.field.onChange(next.text);
    selection.current = next.selection;
    place(next.selection);
  }
  const tool = { kind: 'quiet', size: 36, disabled: isPreviewing } as const;

  return (
    <Card style={styles.card}>
      <GrowingInput
        {...TITLE_HEIGHT}
        ref={title.field.ref}
        label="Title"
        placeholder="Title"
        autoFocus={isNew}
        enterKeyHint="next"
        submitBehavior="submit"
        // What react-native-web reads to submit on Enter.
        blurOnSubmit
        value={title.field.value}
        onChangeText={title.field.onChange}
        onSubmitEditing={() => input.current?.focus()}
        style={styles.title}
      />
      <FieldError message={title.fieldState.error?.message} />
      {isPreviewing ? (
        <View testID="preview" style={styles.preview}>
          {text.trim() ? (
            <Markdown>{text}</Markdown>
          ) : (
            <Text color="quiet">Nothing to preview yet.</Text>
          )}
        </View>
      ) : (
        <GrowingInput
          {...BODY_HEIGHT}
          ref={node => {
            input.current = node;
            body.field.ref(node);
          }}
          label="Body"
          placeholder="Write your post"
          value={text}
          selection={placed}
          onChangeText={typed => {
            place(undefined);
            body.field.onChange(typed);
          }}
          onSelectionChange={({ nativeEvent }) => {
            selection.current = nativeEvent.selection;
            place(undefined);
          }}
          style={styles.typing}
        />
      )}
      <FieldError message={body.fieldState.error?.message} />
      <View role="toolbar" aria-label="Formatting" style={styles.bar}>
        <IconButton
          {...tool}
          label="Bold"
          onPress={() => format(edited => toggleEmphasis(edited, '**'))}
        >
          <Text variant="row" weight="bold">
            B
          </Text>
        </IconButton>
        <IconButton
          {...tool}
          label="Italic"
          onPress={() => format(edited => toggleEmphasis(edited, '*'))}
        >
          <Text variant="row" weight="italic">
            I
          </Text>
        </IconButton>
        <IconButton
          {...tool}
          label="Heading"
          onPress={() => format(edited => toggleLines(edited, '## '))}
        >
          <Text variant="row">H</Text>
        </IconButton>
        <IconButton
          {...tool}
          label="List"
          icon="list"
          onPress={() => format(edited => toggleLines(edited, '- '))}
        />
        <IconButton
          {...tool}
          label="Add a link"
          icon="link"
          onPress={() => setLinking(true)}
        />
        <IconButton
          size={36}
          kind={isPreviewing ? 'main' : 'quiet'}
          label={isPreviewing ? 'Back to writing' : 'Preview'}
          icon="eye-outline"
          onPress={() => setPreviewing(!isPreviewing)}
        />
      </View>
      {isLinking && (
        <Sheet title="Add a link" onClose={() => setLinking(false)}>
          <AddressForm
            submitLabel="Add link"
            onSubmit={address => {
              setLinking(false);
              format(edited => insertLink(edited, address));
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = themedStyles(palette => ({
  card: { gap: 4, paddingTop: 8 },
  title: {
    ...TYPE.title,
    paddingTop: 8,
    paddingBottom: 8,
    paddingHorizontal: 0,
    color: palette.heading,
  },
  preview: { minHeight: BODY_HEIGHT.minHeight },
  typing: { paddingTop: 0, paddingBottom: 0, paddingHorizontal: 0 },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: 6,
    marginHorizontal: -4,
    borderRadius: RADIUS.capsule,
    backgroundColor: palette.fill,
  },
}));
