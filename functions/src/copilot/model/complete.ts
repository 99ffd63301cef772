import type { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import axios from 'axios';
import { createParser } from 'eventsource-parser';
import * as v from 'valibot';
import { AppError } from '../../../../src/domain/errors';
import { REQUEST_TIMEOUT_MS } from '../../../../src/domain/limits';
import type { AiSettings } from '../settings';
import {
  cutOff,
  declined,
  malformed,
  modelFailure,
  timedOut,
  unreachableModel,
} from './failures';

const MAX_ANSWER_CHARACTERS = 40_000;

export type PromptMessage = {
  role: 'system' | 'user' | 'assistant';
  content: string;
};

export type ModelCall = {
  ai: AiSettings;
  /** Aborted when the app stops listening. */
  signal: AbortSignal;
  /** Called whenever the model shows life, with any new words. */
  onProgress(words: string): void;
};

const FrameSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    error: v.optional(v.unknown()),
    choices: v.optional(
      v.array(
        v.object({
          delta: v.optional(
            v.object({
              content: v.nullish(v.string()),
              refusal: v.nullish(v.string()),
            }),
          ),
          finish_reason: v.nullish(v.string()),
        }),
      ),
      [],
    ),
  }),
);

/** Some servers leave a model's thinking in its answer. A tag that is still arriving is held back too. */
function withoutThinking(content: string): string {
  return content
    .replace(/<think>[^]*?(?:<\/think>|$)|<(?:t(?:h(?:i(?:nk?)?)?)?)?$/g, '')
    .trimStart();
}

async function readAnswer(
  stream: Readable,
  onProgress: ModelCall['onProgress'],
): Promise<string> {
  let [content, shown] = ['', ''];
  let finishReason: string | null | undefined;
  const parser = createParser({
    onEvent({ data }) {
      if (data === '[DONE]') {
        return;
      }
      const frame = v.safeParse(FrameSchema, data);
      if (!frame.success) {
        throw malformed();
      }
      if (frame.output.error || content.length > MAX_ANSWER_CHARACTERS) {
        throw cutOff();
      }
      const [choice] = frame.output.choices;
      if (
        choice?.delta?.refusal ||
        choice?.finish_reason === 'content_filter'
      ) {
        throw declined();
      }
      content += choice?.delta?.content ?? '';
      finishReason ??= choice?.finish_reason;
    },
  });
  for await (const piece of stream.setEncoding('utf8')) {
    parser.feed(piece);
    const visible = withoutThinking(content);
    onProgress(visible.slice(shown.length));
    shown = visible;
  }
  // `length` comes with status 200, and so does a stream that simply stops.
  if (!finishReason || finishReason === 'length') {
    throw content || finishReason ? cutOff() : malformed();
  }
  if (!shown) {
    throw malformed();
  }
  return shown.trimEnd();
}

/** One streamed call in the OpenAI-compatible chat protocol. It gives up after 20 s of silence. */
export async function complete(
  { ai, signal, onProgress }: ModelCall,
  messages: PromptMessage[],
  responseFormat?: object,
): Promise<string> {
  const silence = new AbortController();
  const awaitSilence = () =>
    setTimeout(() => silence.abort(), REQUEST_TIMEOUT_MS);
  let timer = awaitSilence();
  let lostConnection = unreachableModel;
  try {
    const { status, headers, data } = await axios.post<Readable>(
      `${ai.baseUrl}/chat/completions`,
      {
        model: ai.model,
        messages,
        stream: true,
        [ai.maxTokensField]: ai.maxTokens,
        response_format: responseFormat,
      },
      {
        headers: {
          // llama.cpp drops a connection after a stream, which would fail the next call to reuse it.
          connection: 'close',
          ...(ai.apiKey && { authorization: `Bearer ${ai.apiKey}` }),
        },
        responseType: 'stream',
        validateStatus: null,
        maxRedirects: 0,
        proxy: false,
        signal: AbortSignal.any([signal, silence.signal]),
      },
    );
    if (status !== 200) {
      throw modelFailure(
        status,
        { ...headers } as Record<string, string>,
        await readText(data),
        Date.now(),
      );
    }
    lostConnection = cutOff;
    return await readAnswer(data, words => {
      clearTimeout(timer);
      timer = awaitSilence();
      onProgress(words);
    });
  } catch (error) {
    // An axios error holds the operator's key, so it is never passed on.
    throw error instanceof AppError
      ? error
      : silence.signal.aborted
      ? timedOut()
      : lostConnection();
  } finally {
    clearTimeout(timer);
  }
}
