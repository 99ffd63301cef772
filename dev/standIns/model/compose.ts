import type { Facts } from '../../../src/domain/contract/copilot';
import { topicStemsOf } from '../../../src/domain/knowledge/words';

type Entry = { label: string; category: string; title: string; body: string };
export type ChatRequest = {
  model: string;
  stream?: boolean;
  messages: { role: string; content: string }[];
  response_format?: { json_schema?: { name: string } };
};

const DATA_LINE = /^([A-Z_]+) = (.*)$/gm;

export function readPrompt({ messages }: ChatRequest) {
  const lines = [messages[0], messages.at(-1)].flatMap(message => [
    ...(message?.content.split('\n\n')[0] ?? '').matchAll(DATA_LINE),
  ]);
  const data = Object.fromEntries(
    lines.map(([, name, json = '']) => [name, JSON.parse(json)]),
  );
  return {
    brand: data.BRAND?.name as string | undefined,
    knowledge: (data.KNOWLEDGE ?? []) as Entry[],
    figures: (data.FIGURES ?? []) as string[],
    pipeline: (data.PIPELINE ?? []) as string[],
    questions: (data.AUDIENCE_QUESTIONS ?? []) as Facts['audienceQuestions'],
    message: data.AUDIENCE_MESSAGE as { from: string; text: string },
    earlierDraft: data.EARLIER_DRAFT as string | undefined,
    maxCharacters: data.MAX_CHARACTERS as number,
    post: data.POST as { title: string } | undefined,
    request: messages.at(-1)?.content.replace(DATA_LINE, '').trim() ?? '',
  };
}
type Prompt = ReturnType<typeof readPrompt>;

function matchesFor({ knowledge }: Prompt, text: string): Entry[] {
  const wanted = new Set(topicStemsOf(text));
  const shared = (source: string) =>
    topicStemsOf(source).filter(stem => wanted.has(stem)).length;
  return knowledge
    .map(entry => ({
      entry,
      score: 2 * shared(entry.title) + shared(entry.body),
    }))
    .filter(({ score }) => score > 1)
    .sort((a, b) => b.score - a.score)
    .map(({ entry }) => entry);
}

const firstSentence = (text: string) => text.split(/(?<=[.!?])\s/)[0] ?? '';

function answer(prompt: Prompt): string {
  const cited = matchesFor(prompt, prompt.request)
    .slice(0, 2)
    .map(
      ({ label, title, body }) =>
        `**${title}** applies here. ${body.slice(0, 300)} [${label}]`,
    );
  const [question] = prompt.questions;
  const overview = [
    'Here is where things stand:',
    prompt.figures
      .slice(0, 4)
      .map(figure => `- ${figure}`)
      .join('\n'),
    question &&
      `Your audience most often asks “${question.text}”, which would make a good next post.`,
  ];
  return (cited.length > 0 ? cited : overview).filter(Boolean).join('\n\n');
}

function draft(prompt: Prompt) {
  const { message, earlierDraft = '', request, maxCharacters } = prompt;
  const source = matchesFor(prompt, message.text).find(
    ({ category }) => category === 'faq' || category === 'product_fact',
  );
  const substance =
    source?.body ??
    (message.text.includes('?')
      ? 'Let me check and come back to you.'
      : 'I really appreciate it.');
  let text = `${
    earlierDraft.startsWith('Thanks') ? 'Good to hear from you' : 'Thanks'
  }, {name}! ${substance}`;
  if (request.includes('shorter')) {
    text = firstSentence(substance);
  }
  if (request.includes('warmer')) {
    text = `${earlierDraft} So glad you’re here.`;
  }
  return {
    text: text.slice(0, maxCharacters - message.from.length),
    sources: source ? [source.label] : [],
  };
}

function ideas(prompt: Prompt) {
  const topics = [
    prompt.post?.title,
    ...prompt.questions.map(question => question.text),
    ...prompt.knowledge.map(entry => entry.title),
    'how you work',
    'your first year',
    'your gear',
  ].filter(Boolean);
  const angles = ['A 60-second answer', 'Three mistakes', 'Behind the scenes'];
  return {
    ideas: angles.map((angle, place) => ({
      title: `${angle}: ${topics[place]}`,
      outline:
        '- Open with the problem\n- Show one real example\n- End with what to try today',
    })),
    sources: matchesFor(prompt, topics.slice(0, 3).join(' '))
      .slice(0, 2)
      .map(entry => entry.label),
  };
}

function brief(prompt: Prompt) {
  const {
    figures,
    pipeline,
    questions: [question],
  } = prompt;
  return {
    headline: question
      ? 'Your audience is telling you what to make next.'
      : 'Keep the inbox clear and the calendar full.',
    summary: figures.slice(0, 2).join(' '),
    actions: [
      {
        title: 'Answer the waiting questions',
        reason:
          figures.find(figure => figure.includes('unanswered')) ??
          'Quick answers keep people writing.',
        place: 'inbox',
      },
      {
        title: question
          ? `Make a post on “${question.text}”`
          : 'Sketch one new idea',
        reason: question
          ? `It came up ${question.timesAsked}× this week.`
          : 'Nobody has asked anything this week.',
        place: 'pipeline',
      },
      {
        title: 'Check this week’s calendar',
        reason: pipeline[0] ?? 'Nothing is planned yet.',
        place: 'calendar',
      },
    ],
    sources: matchesFor(prompt, question?.text ?? '')
      .slice(0, 2)
      .map(entry => entry.label),
  };
}

function insights({ figures }: Prompt) {
  return {
    cards: figures.slice(0, 2).map(figure => ({
      title: figure.split(':')[0],
      text: figure.slice(figure.indexOf(':') + 1).trim(),
    })),
  };
}

const STRUCTURED: Partial<Record<string, (prompt: Prompt) => object>> = {
  draft,
  ideas,
  brief,
  insights,
};

/** Not a model: it rearranges what its prompt holds, which is enough to show every screen working. */
export function compose(request: ChatRequest): string {
  const structured =
    STRUCTURED[request.response_format?.json_schema?.name ?? ''];
  const prompt = readPrompt(request);
  return structured ? JSON.stringify(structured(prompt)) : answer(prompt);
}
