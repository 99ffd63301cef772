import axios from 'axios';
import * as v from 'valibot';
import {
  STREAMED_ROUTES,
  type StreamedInput,
  type StreamedName,
  type StreamedOutput,
} from '../domain/contract/copilot';
import { AppError } from '../domain/errors';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import { errorFrom, unreachable, type TokenSource } from './client';

/** A little longer than the server waits for the model, so that its own explanation arrives first. */
const SILENCE_MS = REQUEST_TIMEOUT_MS + 5_000;

const LineSchema = v.fallback(
  v.pipe(
    v.string(),
    v.parseJson(),
    v.object({
      words: v.optional(v.string()),
      result: v.optional(v.unknown()),
      problem: v.optional(v.unknown()),
    }),
  ),
  {},
);

export type StreamOptions = {
  signal?: AbortSignal;
  onWords?(words: string): void;
};
type Caller = { functionsUrl: string; getToken: TokenSource };
type Receiving = {
  responseText: string;
  addEventListener(type: 'progress', listener: () => void): void;
};

/** Calls a streamed route. It uses XHR's progress events, because React Native's `fetch` does not stream. */
export async function callStreamed<Name extends StreamedName>(
  { functionsUrl, getToken }: Caller,
  name: Name,
  input: StreamedInput<Name>,
  { signal, onWords }: StreamOptions = {},
): Promise<StreamedOutput<Name>> {
  const request = new AbortController();
  signal?.addEventListener('abort', () => request.abort());
  const authorization = `Bearer ${await getToken(false)}`;

  let timer: ReturnType<typeof setTimeout> | undefined;
  let readUpTo = 0;
  let last: v.InferOutput<typeof LineSchema> = {};
  let receiving: Receiving | undefined;
  let isOver = false;

  function heard() {
    clearTimeout(timer);
    if (!isOver) {
      timer = setTimeout(() => request.abort(), SILENCE_MS);
    }
  }

  function read(received: string) {
    heard();
    const end = Math.max(readUpTo, received.lastIndexOf('\n') + 1);
    const lines = received
      .slice(readUpTo, end)
      .split('\n')
      .filter(Boolean)
      .map(line => v.parse(LineSchema, line));
    readUpTo = end;
    last = lines.at(-1) ?? last;
    const words = lines.map(line => line.words ?? '').join('');
    if (words) {
      onWords?.(words);
    }
  }

  try {
    heard();
    const { data } = await axios.post<string>(
      `${functionsUrl}/copilot/${name}`,
      input,
      {
        headers: { authorization },
        responseType: 'text',
        validateStatus: null,
        signal: request.signal,
        onUploadProgress: heard,
        onDownloadProgress({ event }) {
          // axios reports only three times a second, so listen to the request itself from its first report on.
          const source: Receiving | undefined = event?.target;
          if (source && !receiving) {
            receiving = source;
            source.addEventListener('progress', () =>
              read(source.responseText),
            );
            read(source.responseText);
          }
        },
      },
    );
    // On a phone the last piece never comes as progress.
    read(data);
  } catch {
    if (signal?.aborted) {
      throw new AppError('cancelled', 'Stopped.');
    }
    throw request.signal.aborted
      ? new AppError('unavailable', 'That took too long. Try again.')
      : unreachable();
  } finally {
    isOver = true;
    clearTimeout(timer);
  }

  const result = v.safeParse(
    STREAMED_ROUTES[name].output as v.GenericSchema,
    last.result,
  );
  if (!result.success) {
    throw errorFrom(last);
  }
  return result.output as StreamedOutput<Name>;
}
