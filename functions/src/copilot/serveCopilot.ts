import type { Request, Response } from 'express';
import {
  STREAMED_ROUTES,
  type StreamedName,
} from '../../../src/domain/contract/copilot';
import { AppError, ERROR_STATUS } from '../../../src/domain/errors';
import { MAX_FILES_A_DAY } from '../../../src/domain/knowledge/importing';
import { formatCount } from '../../../src/domain/text';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time';
import { guard } from '../api/guard';
import type { Guarded } from '../api/handler';
import { publicProblem } from '../api/serveApi';
import type { Server } from '../server';
import { spendAllowance } from '../store/allowance';
import { areInsightsDue, brief, ideas, insights } from './advice';
import { chat } from './chat';
import { aiStatusOf } from './consent';
import { draft } from './draft';
import { extractText } from './extractText';
import { knowledgeOf } from './knowledge';
import type { ModelCall } from './model/complete';
import type { AiCall } from './prompt';

type Listener = Omit<ModelCall, 'ai'>;
type StreamedCall<Name extends StreamedName> = Guarded<
  (typeof STREAMED_ROUTES)[Name]
>;

async function admit(
  server: Server,
  { user, workspace }: Omit<StreamedCall<'chat'>, 'input'>,
  listener: Listener,
): Promise<AiCall> {
  const { ai } = server;
  if (!ai) {
    throw new AppError(
      'refused',
      'Copilot has not been set up on this server.',
    );
  }
  const [{ hasConsented }] = await Promise.all([
    aiStatusOf(server, user.uid),
    spendAllowance(
      server,
      { key: `ai/${user.uid}`, limit: ai.callsAMinute, windowMs: MINUTE_MS },
      `Copilot takes ${ai.callsAMinute} requests a minute. Wait a moment.`,
    ),
  ]);
  if (!hasConsented) {
    throw new AppError(
      'confirmAgain',
      `Copilot needs your permission to use ${ai.provider}. Try again to give it.`,
    );
  }
  const [knowledge] = await Promise.all([
    knowledgeOf(server, workspace.id),
    spendAllowance(
      server,
      {
        key: `aiDay/${workspace.ownerId}`,
        limit: ai.callsADay,
        windowMs: DAY_MS,
      },
      `Today’s ${formatCount(ai.callsADay)} Copilot requests are used up.`,
    ),
  ]);
  return { ...listener, ai, server, workspace, knowledge, userId: user.uid };
}

const HANDLERS: {
  [Name in StreamedName]: (
    server: Server,
    call: StreamedCall<Name>,
    listener: Listener,
  ) => Promise<object | void>;
} = {
  chat: async (server, call, listener) =>
    chat(await admit(server, call, listener), call.input),
  draft: async (server, call, listener) =>
    draft(await admit(server, call, listener), call.input),
  ideas: async (server, call, listener) =>
    ideas(await admit(server, call, listener), call.input),
  brief: async (server, call, listener) =>
    brief(await admit(server, call, listener), call.input),
  async insights(server, call, listener) {
    if (
      call.input.wasAsked ||
      (await areInsightsDue(server, call.workspace.id))
    ) {
      await insights(await admit(server, call, listener), call.input);
    }
  },
  async extractText(server, { user, input }) {
    await spendAllowance(
      server,
      { key: `files/${user.uid}`, limit: MAX_FILES_A_DAY, windowMs: DAY_MS },
      `You can import ${MAX_FILES_A_DAY} files a day.`,
    );
    return extractText(input);
  },
};

/** Answers in lines of JSON: `{words}` while the model writes, then one `{result}` or `{problem}`. */
export async function serveCopilot(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  const left = new AbortController();
  response.once('close', () => left.abort());
  response.set({
    'content-type': 'application/x-ndjson; charset=utf-8',
    'cache-control': 'no-store, no-transform',
  });
  const writeLine = (line: object) =>
    response.write(`${JSON.stringify(line)}\n`);
  try {
    const { name, call } = await guard(server, STREAMED_ROUTES, request);
    const result = await HANDLERS[name](server, call as never, {
      signal: left.signal,
      onProgress: words => writeLine({ words }),
    });
    writeLine({ result: result ?? {} });
  } catch (error) {
    const problem = publicProblem(server, error);
    if (!response.headersSent) {
      response.status(ERROR_STATUS[problem.code]);
    }
    writeLine({ problem });
  }
  response.end();
}
