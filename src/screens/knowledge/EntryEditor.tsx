import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { Header } from '../../components/Header';
import { ScreenBody } from '../../components/Screen';
import { showProblem, showToast } from '../../components/Toast';
import { useCopy } from '../../context/WorkspaceContext';
import {
  addEntries,
  deleteEntry,
  editEntry,
} from '../../data/actions/knowledge';
import { localValue } from '../../data/LocalValues';
import {
  EntryFormSchema,
  MAX_ENTRY_LENGTH,
  parseKeywords,
  suggestKeywords,
  type EntryForm,
} from '../../domain/knowledge/entryForm';
import {
  KNOWLEDGE_CATEGORIES,
  KnowledgeEntrySchema,
  type KnowledgeEntry,
} from '../../domain/records/knowledgeEntry';
import { measure } from '../../domain/length';
import { LengthCount } from '../../components/SendFacts';
import { useTask } from '../../hooks/useTask';
import { CategoryChoice } from './CategoryChoice';

/** Unsaved typing, with the entry as it was when the typing began. */
const UnsavedSchema = v.nullable(
  v.object({
    seen: v.optional(KnowledgeEntrySchema),
    values: v.object({
      category: v.picklist(KNOWLEDGE_CATEGORIES),
      title: v.string(),
      body: v.string(),
      keywords: v.string(),
    }),
  }),
);

export type EntryStart = Partial<
  Pick<EntryForm, 'category' | 'title' | 'body'>
> & { id?: string };

function valuesOf({
  category = 'brand_rule',
  title = '',
  body = '',
  keywords = [],
}: EntryStart & { keywords?: string[] }): EntryForm {
  return { category, title, body, keywords: keywords.join(', ') };
}

export function EntryEditor({
  entry,
  start = {},
}: {
  entry?: KnowledgeEntry;
  start?: EntryStart;
}) {
  const navigation = useNavigation();
  const copy = useCopy();
  const { local } = copy.user;
  const [unsaved] = useState(() =>
    localValue(
      `${copy.workspaceId}/entry/${entry?.id ?? `new/${start.title ?? ''}`}`,
      UnsavedSchema,
      null,
    ),
  );
  const [restored, setRestored] = useState(() => local.get(unsaved));
  const [opened] = useState(entry);
  const seen = restored?.seen ?? opened;
  const { control, handleSubmit, watch, subscribe, setValue, reset } = useForm({
    resolver: valibotResolver(EntryFormSchema),
    defaultValues: restored?.values ?? valuesOf(entry ?? start),
  });
  const { category, title, body } = watch();
  const suggested = suggestKeywords(title);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && local.set(unsaved, { seen, values: { ...values } }),
      }),
    [subscribe, local, unsaved, seen],
  );

  const leave = () => local.set(unsaved, null).then(navigation.goBack);

  async function store(values: EntryForm) {
    const typed = parseKeywords(values.keywords);
    // An emptied list on a saved note means none, and is not filled in again.
    const keywords =
      values.category !== 'sponsor_note'
        ? []
        : typed.length > 0 || seen?.category === 'sponsor_note'
        ? typed
        : suggested;
    await (seen
      ? editEntry(copy, seen, { ...values, keywords })
      : addEntries(copy, [{ ...values, keywords, id: start.id }]));
    await leave();
  }
  const save = useTask(() => handleSubmit(store)(), showProblem);

  const remove = useTask(async (doomed: KnowledgeEntry) => {
    const undo = await deleteEntry(copy, doomed);
    await leave();
    showToast('Entry deleted', { label: 'Undo', onPress: undo });
  }, showProblem);

  function discardRestored() {
    reset(valuesOf(opened ?? start));
    setRestored(null);
    void local.set(unsaved, null);
  }

  return (
    <>
      <Header
        closes
        title={seen ? 'Edit entry' : 'New entry'}
        actions={<Button size="capsule" label="Save" onPress={save.run} />}
      />
      <ScreenBody>
        {restored && (
          <Banner
            icon="create-outline"
            message="These changes are not saved yet."
            action={{ label: 'Discard', onPress: discardRestored }}
          />
        )}
        <CategoryChoice
          value={category}
          onChange={chosen => setValue('category', chosen)}
        />
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder={category === 'faq' ? 'The question' : undefined}
        />
        <FormField
          control={control}
          name="body"
          label="Text"
          placeholder={category === 'faq' ? 'Your answer' : undefined}
          multiline
          style={styles.body}
        />
        <LengthCount
          measured={measure({ unit: 'utf16', max: MAX_ENTRY_LENGTH }, body)}
        />
        {category === 'sponsor_note' && (
          <FormField
            control={control}
            name="keywords"
            label="Sponsor keywords"
            placeholder={suggested.join(', ')}
            autoCapitalize="none"
            hint={`Separate them with commas.${
              seen?.category === 'sponsor_note'
                ? ''
                : ' Left empty, the names in the title are used.'
            }`}
          />
        )}
        {entry && (
          <Button
            kind="danger"
            icon="trash-outline"
            label="Delete"
            onPress={() => remove.run(entry)}
          />
        )}
      </ScreenBody>
    </>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220 } });
