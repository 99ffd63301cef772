import { seedOwned } from '../../dev/demo/ownedDocuments';
import { callStreamed } from '../../src/api/streaming';
import { uniqueName } from './names';

export const NO_FACTS = { figures: [], pipeline: [], audienceQuestions: [] };

/** A creator who has allowed AI. The stand-in model tells callers apart by name, so theirs is unique. */
export async function signUpForCopilot(signUp, backend, entries = []) {
  const creator = await signUp({ name: `Maya ${uniqueName()}` });
  const { workspaceId, api, token } = creator;
  await api('ai.consent', { provider: (await api('ai.status', {})).provider });
  return {
    ...creator,
    entryIds: await seedOwned(
      backend,
      creator,
      'knowledge',
      entries.map(entry => ({
        category: 'faq',
        body: '',
        keywords: [],
        ...entry,
      })),
    ),
    ask: (name, input, options?) =>
      callStreamed(
        { functionsUrl: backend.functionsUrl, getToken: async () => token },
        name,
        { workspaceId, facts: NO_FACTS, history: [], ...input },
        options,
      ),
  };
}
