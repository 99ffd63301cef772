import { excerpt } from '../text';
import { topQuestions } from '../topQuestions';
import type { MissionKind } from './kind';

const WORTH_A_POST = 3;

/** Done once the question is an idea in the pipeline or an FAQ. */
export const topQuestion: MissionKind = {
  propose: state =>
    topQuestions(state.items, state.now)
      .filter(
        ({ id, items }) =>
          items.length >= WORTH_A_POST &&
          !topQuestion.progress(id, state).isDone,
      )
      .slice(0, 1)
      .map(({ id, title }) => ({
        subject: id,
        text: `Make an idea or FAQ of “${excerpt(title, 60)}”`,
        link: 'questions',
      })),
  progress: (groupId, { content, knowledge }) => ({
    isDone: [content, knowledge].some(records =>
      records.some(({ id }) => id === groupId),
    ),
    detail: 'asked most this week',
  }),
};
