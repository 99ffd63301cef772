import { topicStemsOf } from './knowledge/words';
import { perObject } from './memoize';
import { isQuestion, ownWords } from './priority';
import type { InboxItem } from './records/inboxItem';
import { isMorePublic } from './replyText';
import { LINK_PATTERN, MENTION_PATTERN } from './text';
import { DAY_MS } from './time';

export const QUESTION_WINDOW_MS = 7 * DAY_MS;
const MAX_QUESTIONS = 2_000;
/** The mean cosine similarity to a group's questions from which another joins them. */
const SIMILAR_ENOUGH = 0.27;

export type QuestionGroup = {
  /** From the oldest item, so it stays the same as more join. An FAQ or idea made of the group takes it. */
  id: string;
  /** The question most like the others. */
  title: string;
  /** Newest first. */
  items: InboxItem[];
};

type Vector = [term: string, weight: number][];
type Member = { item: InboxItem; vector: Vector };

/** Private messages are left out, because groups become FAQs, ideas and prompts. */
const termsOf = perObject(
  ({ text, audience, deletedAtSource, moderated }: InboxItem): string[] => {
    if (
      deletedAtSource ||
      moderated ||
      !isMorePublic(audience, 'followers') ||
      !isQuestion(text)
    ) {
      return [];
    }
    return topicStemsOf(
      text
        .slice(0, 500)
        .replace(LINK_PATTERN, ' ')
        .replace(MENTION_PATTERN, ' '),
    );
  },
);

function withVectors(questions: InboxItem[]): Member[] {
  const uses = new Map<string, number>();
  questions
    .flatMap(termsOf)
    .forEach(term => uses.set(term, (uses.get(term) ?? 0) + 1));
  return questions.map(item => {
    const weights = termsOf(item).map(term =>
      Math.log(4 + questions.length / Math.max(5, uses.get(term) ?? 0)),
    );
    const length = Math.hypot(...weights);
    return {
      item,
      vector: termsOf(item).map((term, place) => [
        term,
        (weights[place] ?? 0) / length,
      ]),
    };
  });
}

/** One pass, oldest first. Each question is compared only with groups that share a word with it. */
function cluster(questions: Member[]): QuestionGroup[] {
  const groups: Member[][] = [];
  const totalsByTerm = new Map<string, Map<Member[], number>>();

  for (const question of questions) {
    const similarity = new Map<Member[], number>();
    for (const [term, weight] of question.vector) {
      totalsByTerm
        .get(term)
        ?.forEach((total, group) =>
          similarity.set(
            group,
            (similarity.get(group) ?? 0) + (weight * total) / group.length,
          ),
        );
    }
    const [home] = [...similarity].reduce(
      (best, next) => (next[1] > best[1] ? next : best),
      [[], SIMILAR_ENOUGH],
    );
    if (home.push(question) === 1) {
      groups.push(home);
    }
    for (const [term, weight] of question.vector) {
      const totals = totalsByTerm.get(term) ?? new Map<Member[], number>();
      totalsByTerm.set(
        term,
        totals.set(home, (totals.get(home) ?? 0) + weight),
      );
    }
  }

  return groups.map(group => {
    const closeness = ({ vector }: Member) =>
      vector.reduce(
        (sum, [term, weight]) =>
          sum + weight * (totalsByTerm.get(term)?.get(group) ?? 0),
        0,
      );
    const typical = group.reduce((best, next) =>
      closeness(next) > closeness(best) ? next : best,
    );
    return {
      id: `question-${(group[0] ?? typical).item.id}`,
      title: ownWords(typical.item.text).replace(/\s+/g, ' '),
      items: group.map(member => member.item).reverse(),
    };
  });
}

/** This week's public questions in groups of similar ones, the largest first. `items` are newest first. */
export function topQuestions(
  items: readonly InboxItem[],
  now: number,
): QuestionGroup[] {
  const questions: InboxItem[] = [];
  for (const item of items) {
    if (
      item.createdAt < now - QUESTION_WINDOW_MS ||
      questions.length === MAX_QUESTIONS
    ) {
      break;
    }
    if (termsOf(item).length > 0) {
      questions.push(item);
    }
  }
  return cluster(withVectors(questions.reverse()))
    .reverse()
    .sort((a, b) => b.items.length - a.items.length);
}
