import { useRef, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import * as v from 'valibot';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/FieldError';
import { GrowingInput } from '../../components/GrowingInput';
import { IconButton } from '../../components/IconButton';
import { Markdown } from '../../components/Markdown';
import { OneFieldForm } from '../../components/OneFieldForm';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { AddressSchema, type ContentForm } from '../../domain/contentForm';
import {
  insertLink,
  toggleEmphasis,
  toggleLines,
  type Edited,
  type Selection,
} from '../../domain/formatting';
import { themedStyles } from '../../hooks/useStyles';
import { RADIUS, TOUCH_TARGET } from '../../theme/measures';
import { TYPE, type Weight } from '../../theme/typography';
import { ADDRESS_INPUT } from '../pipeline/addressInput';

const TITLE_HEIGHT = { minHeight: TOUCH_TARGET, maxHeight: 128 };
// A long body scrolls inside, so the formatting bar stays above the keyboard.
const BODY_HEIGHT = { minHeight: 154, maxHeight: 242 };
/** What the header, the title, the bar and a tablet's keyboard take. The body may have the rest. */
const AROUND_BODY = 640;
const LinkSchema = v.pipe(AddressSchema, v.nonEmpty('Enter a link.'));

/** Stands for an icon, so it keeps an icon's size. */
function Letter(props: { weight?: Weight; children: string }) {
  return <Text {...props} variant="row" allowFontScaling={false} />;
}

/** The title and the Markdown body, with its formatting bar and preview. */
export function WritingCard({
  control,
  isNew,
}: {
  control: Control<ContentForm>;
  isNew: boolean;
}) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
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
          minHeight={BODY_HEIGHT.minHeight}
          maxHeight={Math.max(BODY_HEIGHT.maxHeight, height - AROUND_BODY)}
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
          <Letter weight="bold">B</Letter>
        </IconButton>
        <IconButton
          {...tool}
          label="Italic"
          onPress={() => format(edited => toggleEmphasis(edited, '*'))}
        >
          <Letter weight="italic">I</Letter>
        </IconButton>
        <IconButton
          {...tool}
          label="Heading"
          onPress={() => format(edited => toggleLines(edited, '## '))}
        >
          <Letter>H</Letter>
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
          <OneFieldForm
            {...ADDRESS_INPUT}
            label="Link"
            schema={LinkSchema}
            submitLabel="Add link"
            onSubmit={async address => {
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
