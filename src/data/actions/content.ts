import * as v from 'valibot';
import {
  BLANK_CONTENT,
  MAX_BODY_LENGTH,
  MAX_NOTES_LENGTH,
  TypedContentSchema,
  type ContentForm,
} from '../../domain/contentForm';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { stageFields } from '../../domain/pipeline';
import type { Connection } from '../../domain/records/connection';
import {
  ContentItemSchema,
  type ContentItem,
  type Stage,
} from '../../domain/records/contentItem';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import { localValue } from '../LocalValues';
import { call, created } from '../outbox/action';
import { createDocument, updateDocument } from './documents';

const UnsavedSchema = v.nullable(
  v.object({
    /** The item as it was when the typing began. */
    seen: v.nullable(ContentItemSchema),
    values: TypedContentSchema,
  }),
);

/** What is typed in the editor and not saved yet. */
export function unsavedContent(workspaceId: string, contentId = 'new') {
  return localValue(
    `${workspaceId}/unsavedContent/${contentId}`,
    UnsavedSchema,
    null,
  );
}

/** Gives the item's id. With nothing `seen` it is a new one. */
export async function saveContent(
  copy: WorkspaceCopy,
  seen: ContentItem | null,
  form: ContentForm,
  newId?: string,
): Promise<string> {
  const fields = {
    ...form,
    ...stageFields(seen, form.stage, Date.now()),
    publishedUrl: form.publishedUrl || null,
  };
  if (!seen) {
    return createDocument(copy, 'content', fields, newId);
  }
  await updateDocument(copy, 'content', seen, fields);
  return seen.id;
}

export type Idea = Pick<ContentForm, 'title'> &
  Partial<Pick<ContentForm, 'body' | 'notes' | 'platforms'>>;

const cutTo = (text: string, max: number) =>
  text
    .trim()
    .slice(0, max)
    .replace(/[\ud800-\udbff]$/, '');

/** Adds an idea once, however often or from however many phones its `id` is added. */
export function addIdea(
  copy: WorkspaceCopy,
  id: string,
  { title, body = '', notes = '', platforms = [] }: Idea,
): Promise<string> {
  const form = {
    ...BLANK_CONTENT,
    title: cutTo(title, MAX_TITLE_LENGTH) || 'Untitled idea',
    body: cutTo(body, MAX_BODY_LENGTH),
    notes: cutTo(notes, MAX_NOTES_LENGTH),
    platforms,
  };
  return saveContent(copy, null, form, id);
}

/** A draft with the same words and platforms, and no date or link. */
export function duplicateContent(
  copy: WorkspaceCopy,
  contentId: string,
): Promise<string> {
  const { title, body, notes, platforms } =
    copy.collection('content').get(contentId) ?? BLANK_CONTENT;
  return saveContent(copy, null, {
    ...BLANK_CONTENT,
    title: cutTo(`Copy of ${title}`, MAX_TITLE_LENGTH),
    stage: 'draft',
    body,
    notes,
    platforms,
  });
}

export function moveContent(
  copy: WorkspaceCopy,
  item: ContentItem,
  stage: Stage,
  details?: Partial<
    Pick<ContentItem, 'scheduledAt' | 'publishedUrl' | 'publishedAt'>
  >,
): Promise<void> {
  return updateDocument(copy, 'content', item, {
    ...stageFields(item, stage, Date.now()),
    ...details,
  });
}

/** A post as the confirm sheet showed it. Its id is made when the sheet opens, so a double tap posts once. */
export type ConfirmedPost = {
  replyId: string;
  connection: Connection;
  body: string;
};

export function sendPost(
  { user, workspaceId }: WorkspaceCopy,
  item: ContentItem,
  { replyId, connection, body }: ConfirmedPost,
): Promise<void> {
  const confirmed = {
    contentId: item.id,
    connectionId: connection.id,
    audience: 'public' as const,
    body,
  };
  const post = {
    ...confirmed,
    id: replyId,
    inboxItemId: null,
    authorUserId: user.userId,
    createdAt: Date.now(),
  };
  return user.outbox.add({
    id: replyId,
    workspaceId,
    recordKey: `replies/${replyId}`,
    label: `Post “${item.title}” as ${connection.handle}`,
    text: body,
    isSend: true,
    operation: call('posts.send', { ...confirmed, workspaceId, replyId }),
    effects: [created('replies', { ...post, state: 'sending' })],
    effectsIfFailed: [created('replies', { ...post, state: 'failed' })],
  });
}
