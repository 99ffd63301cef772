import type { Facts } from '../../domain/contract/copilot';
import { withoutMarkers } from '../../domain/copilot/citations';
import { problemOf, type Problem } from '../../domain/errors';
import { perObject } from '../../domain/memoize';
import type { Chat, ChatMessage } from '../../domain/records/copilot';
import { excerpt } from '../../domain/text';
import { newId } from '../../utils/newId';
import { Store } from '../../utils/store';
import { createDocument, updateDocument } from '../actions/documents';
import type { WorkspaceCopy } from '../copy/WorkspaceCopy';
import type { UserData } from '../UserData';
import { askCopilot } from './askCopilot';

const TITLE_CHARACTERS = 80;

export type Answering =
  | { state: 'idle' }
  | { state: 'writing'; text: string; stop(): void }
  | { state: 'failed'; problem: Problem };

/** Kept with the user and not with a screen, so an answer lands in its own chat wherever they have gone. */
const storesOf = perObject(
  (_: UserData) => new Map<string, Store<Answering>>(),
);

export function answeringIn(user: UserData, chatId: string): Store<Answering> {
  const stores = storesOf(user);
  const store = stores.get(chatId) ?? new Store<Answering>({ state: 'idle' });
  stores.set(chatId, store);
  return store;
}

export function upToLastQuestion(messages: ChatMessage[]): ChatMessage[] {
  return messages.at(-1)?.role === 'assistant'
    ? messages.slice(0, -1)
    : messages;
}

/** The request leaves while the question is being `saved`, before anything is redrawn. */
async function answer(
  copy: WorkspaceCopy,
  chatId: string,
  asked: ChatMessage[],
  facts: Facts,
  saved?: Promise<unknown>,
): Promise<void> {
  const chats = copy.collection('chats');
  const answering = answeringIn(copy.user, chatId);
  const question = asked.at(-1);
  if (!question || answering.get().state === 'writing') {
    return;
  }

  // Chat templates want turns to alternate, so a question that was never answered is left out.
  const history = asked
    .slice(0, -1)
    .filter(
      (message, place) =>
        message.role === 'assistant' || asked[place + 1]?.role === 'assistant',
    );
  const request = new AbortController();
  let written = '';
  function onWords(words: string) {
    written += words;
    answering.set({
      state: 'writing',
      text: withoutMarkers(written),
      stop: () => request.abort(),
    });
  }

  try {
    const asking = askCopilot(
      copy.user,
      'chat',
      {
        workspaceId: copy.workspaceId,
        question: question.text,
        history,
        facts,
      },
      { signal: request.signal, onWords },
    ).catch(error =>
      request.signal.aborted
        ? { text: withoutMarkers(written), citations: [], wasStopped: true }
        : Promise.reject(error),
    );
    const saving = Promise.resolve(saved).then(() => {
      onWords('');
      return chats.get(chatId);
    });
    saving.catch(() => request.abort());
    await Promise.allSettled([saving, asking]);
    const [chat, reply] = [await saving, await asking];
    if (reply.text && chat && chats.get(chatId)) {
      await updateDocument(copy, 'chats', chat, {
        messages: [...asked, { ...reply, role: 'assistant' }],
      });
    }
    answering.set({ state: 'idle' });
  } catch (error) {
    answering.set({ state: 'failed', problem: problemOf(error) });
  }
}

/** Gives the chat's id once the question is saved, so that no failure can lose it. The answer follows. */
export async function askQuestion(
  copy: WorkspaceCopy,
  chat: Chat | undefined,
  text: string,
  facts: Facts,
): Promise<string> {
  const chatId = chat?.id ?? newId();
  const question: ChatMessage = { role: 'user', text, citations: [] };
  const messages = [...(chat?.messages ?? []), question];
  const saved = chat
    ? updateDocument(copy, 'chats', chat, { messages })
    : createDocument(
        copy,
        'chats',
        { title: excerpt(text, TITLE_CHARACTERS), messages },
        chatId,
      );
  void answer(copy, chatId, messages, facts, saved);
  await saved;
  return chatId;
}

/** An earlier answer to it is replaced only once there is a new one. */
export function answerLastQuestion(
  copy: WorkspaceCopy,
  chatId: string,
  facts: Facts,
): Promise<void> {
  const messages = copy.collection('chats').get(chatId)?.messages ?? [];
  return answer(copy, chatId, upToLastQuestion(messages), facts);
}
