import type { StreamedInput } from '../../../src/domain/contract/copilot';
import { numberCitations } from '../../../src/domain/copilot/citations';
import { complete, type PromptMessage } from './model/complete';
import { factLines, groundedPrompt, type AiCall } from './prompt';

const HISTORY_CHARACTERS = 12_000;

const TASK = `Answer the creator's question about their content strategy in the language they asked in, briefly, in Markdown. Base it on their own figures, pipeline and audience questions.
After each statement that rests on a KNOWLEDGE entry, put its label in square brackets, like [K1].`;

/** The latest whole exchanges that fit. Old citation numbers mean nothing in a new prompt. */
function recentTurns(
  history: StreamedInput<'chat'>['history'],
): PromptMessage[] {
  const turns = history.map(({ role, text }) => ({
    role,
    content: role === 'assistant' ? text.replace(/ \[\d+\]/g, '') : text,
  }));
  let size = turns.reduce((sum, turn) => sum + turn.content.length, 0);
  while (size > HISTORY_CHARACTERS || turns[0]?.role === 'assistant') {
    size -= turns.shift()?.content.length ?? 0;
  }
  return turns;
}

export async function chat(
  call: AiCall,
  { question, history, facts }: StreamedInput<'chat'>,
) {
  const previousQuestion =
    history.findLast(turn => turn.role === 'user')?.text ?? '';
  const { system, supplied, rulesOverflow } = groundedPrompt(
    call,
    TASK,
    `${question}\n${previousQuestion}`,
  );
  const answer = await complete(call, [
    system,
    ...recentTurns(history),
    { role: 'user', content: `${factLines(facts)}\n\n${question}` },
  ]);
  return { ...numberCitations(answer, supplied), rulesOverflow };
}
