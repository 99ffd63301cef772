import * as v from 'valibot';

export type Environment = Partial<Record<string, string>>;

export const PrivateKeySchema = v.pipe(
  v.string(),
  v.includes('BEGIN PRIVATE KEY'),
);

/** The error names the setting and never its value, which may be a secret. */
export function readSetting<Schema extends v.GenericSchema>(
  env: Environment,
  name: string,
  schema: Schema,
  expected: string,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, env[name]?.trim() || undefined);
  if (!result.success) {
    throw new Error(`Set ${name} to ${expected}. See docs/deploying.md.`);
  }
  return result.output;
}

/** A deployed secret cannot be empty, so the word `none` also leaves a setting out. */
export function readOptionalSetting<Schema extends v.GenericSchema>(
  env: Environment,
  name: string,
  schema: Schema,
  expected: string,
): v.InferOutput<Schema> | undefined {
  return (env[name]?.trim() || 'none') === 'none'
    ? undefined
    : readSetting(env, name, schema, expected);
}

export function readCount(
  env: Environment,
  name: string,
  usual: number,
): number {
  return readSetting(
    env,
    name,
    v.pipe(
      v.optional(v.string(), String(usual)),
      v.digits(),
      v.transform(Number),
    ),
    'a whole number',
  );
}
