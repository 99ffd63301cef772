import * as v from 'valibot';
import {
  FlagsSchema,
  readFlaggedPlatforms,
  setFlags,
} from '../functions/src/platforms/flags';
import { platformOf } from '../src/domain/platforms';
import { operate } from './operator';

const JsonSchema = v.pipe(v.string(), v.parseJson());

function parseFlags(assignments: string[]) {
  const entries = assignments.map(assignment => {
    const [field, text = ''] = assignment.split(/[=](.*)/s);
    return [field, v.parse(v.fallback(JsonSchema, text), text)];
  });
  const result = v.safeParse(FlagsSchema, Object.fromEntries(entries));
  if (!result.success) {
    throw new Error(v.summarize(result.issues));
  }
  return result.output;
}

operate(
  'npm run flags -- --project ID [PLATFORM [FIELD=VALUE… | reset]]',
  async (project, [key, ...assignments]) => {
    const platforms = await readFlaggedPlatforms(project);
    if (!key) {
      return platforms
        .map(platform => `${platform.key.padEnd(12)} ${platform.status}`)
        .join('\n');
    }
    const flags =
      assignments.join() === 'reset' ? null : parseFlags(assignments);
    const isKnown = platforms.some(platform => platform.key === key);
    if (!isKnown && !(flags?.name && /^[a-z][a-z0-9_]*$/.test(key))) {
      throw new Error(
        `There is no platform "${key}". To add one, use a lower-case key and give it a name.`,
      );
    }
    if (assignments.length > 0) {
      await setFlags(project, key, flags);
    }
    return JSON.stringify(
      platformOf(key, await readFlaggedPlatforms(project)),
      null,
      2,
    );
  },
);
