import { setTimeout as pause } from 'node:timers/promises';
import { Router } from 'express';
import type { Kit } from '../kit';
import { compose, readPrompt, type ChatRequest } from './compose';

/** How one answer should differ from the usual. */
type Scripted = {
  content?: string;
  /** Null ends the stream without one. */
  finishReason?: string | null;
  firstWordMs?: number;
  wordMs?: number;
};

/** An OpenAI-compatible chat server. Requests are told apart by the brand that their prompt names. */
export function modelStandIn(kit: Kit) {
  const scripts = new Map<string | undefined, Scripted[]>();
  const seen: {
    brand?: string;
    request: ChatRequest;
    wasAbandoned: boolean;
  }[] = [];
  const router = Router();

  router.post(
    '/model.example/v1/chat/completions',
    kit.watch(({ body }) => readPrompt(body).brand),
    async ({ body }, response) => {
      const call = {
        brand: readPrompt(body).brand,
        request: body,
        wasAbandoned: false,
      };
      seen.push(call);
      const {
        content = compose(body),
        finishReason = 'stop',
        firstWordMs = 50,
        wordMs = 8,
      } = scripts.get(call.brand)?.shift() ?? {};
      const frame = (delta: object, reason: string | null = null) =>
        response.write(
          `data: ${JSON.stringify({
            object: 'chat.completion.chunk',
            choices: [{ index: 0, delta, finish_reason: reason }],
          })}\n\n`,
        );

      response
        .type('text/event-stream')
        .once('close', () => (call.wasAbandoned = !response.writableEnded));
      frame({ role: 'assistant', content: null });
      await pause(firstWordMs);
      for (const word of content.match(/\s*\S{1,6}/gu) ?? []) {
        if (call.wasAbandoned) {
          return;
        }
        frame({ content: word });
        await pause(wordMs);
      }
      if (finishReason) {
        frame({}, finishReason);
      }
      response.end(finishReason ? 'data: [DONE]\n\n' : '');
    },
  );

  return {
    router,
    control: {
      script(brand: string, ...answers: Scripted[]) {
        scripts.set(brand, answers);
      },
      calls: (brand: string) => seen.filter(call => call.brand === brand),
    },
  };
}
