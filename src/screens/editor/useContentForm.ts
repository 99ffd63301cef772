import { valibotResolver } from '@hookform/resolvers/valibot';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCopy, useWorkspace } from '../../context/WorkspaceContext';
import { saveContent, unsavedContent } from '../../data/actions/content';
import {
  BLANK_CONTENT,
  contentFormSchema,
  formOf,
  type ContentForm,
} from '../../domain/contentForm';
import { suggestTimeOn } from '../../domain/pipeline';
import type { ContentItem } from '../../domain/records/contentItem';
import { useLocalValue } from '../../hooks/useLocalValue';
import { useRecord } from '../../hooks/useRecords';
import { newId } from '../../utils/newId';

export type EditorTarget = {
  contentId?: string;
  item?: ContentItem;
  day?: string;
};

/**
 * The editor's form. Every change is kept on the phone until it is saved or discarded. An
 * untouched form follows the item; a touched one remembers the version that it began from.
 */
export function useContentForm({ contentId, item, day }: EditorTarget) {
  const copy = useCopy();
  const { timeZone } = useWorkspace();
  const [unsaved, setUnsaved] = useLocalValue(
    unsavedContent(copy.workspaceId, contentId),
  );
  const [wasRestored, setRestored] = useState(!!unsaved);
  // One id for as long as the editor is open, so that a second tap on Save adds nothing.
  const [idIfNew] = useState(() => newId());
  const created = useRecord('content', idIfNew);
  const [plan] = useState(() =>
    day
      ? {
          stage: 'scheduled' as const,
          scheduledAt: suggestTimeOn(day, Date.now(), timeZone),
        }
      : {},
  );
  const seen = unsaved?.seen ?? item ?? created ?? null;
  const untouched = useMemo(
    () => (seen ? formOf(seen) : { ...BLANK_CONTENT, ...plan }),
    [seen, plan],
  );
  const isTouched = !!unsaved;

  const form = useForm<ContentForm>({
    resolver: valibotResolver(
      contentFormSchema(seen ? untouched : BLANK_CONTENT, Date.now),
    ),
    defaultValues: unsaved ? { ...unsaved.values, ...plan } : untouched,
    mode: 'onChange',
    // Otherwise the time is checked only once every other field is right.
    criteriaMode: 'all',
  });

  const keep = useEffectEvent((values: ContentForm) =>
    setUnsaved(
      isEqual(values, untouched) ? null : { seen, values: { ...values } },
    ),
  );
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && keep(values),
      }),
    [form],
  );
  useEffect(() => {
    if (!isTouched && !isEqual(form.getValues(), untouched)) {
      form.reset(untouched);
    }
  }, [form, isTouched, untouched]);

  function discard() {
    setRestored(false);
    return setUnsaved(null);
  }

  /** Gives the item's id, or nothing if a field shows an error. */
  async function save(): Promise<string | undefined> {
    let savedId: string | undefined;
    await form.handleSubmit(async values => {
      savedId = await saveContent(copy, seen, values, idIfNew);
      void discard();
    })();
    return savedId;
  }

  return { form, save, discard, isRestored: wasRestored && isTouched };
}
