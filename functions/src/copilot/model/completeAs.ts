import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { complete, type ModelCall, type PromptMessage } from './complete';
import { malformed } from './failures';

const TRIES = 2;

/** An answer as JSON. Use `strictObject`: OpenAI takes only closed objects with every field required. */
export async function completeAs<Schema extends v.GenericSchema>(
  call: ModelCall,
  name: string,
  schema: Schema,
  [system, ...rest]: PromptMessage[],
): Promise<v.InferOutput<Schema>> {
  const shape = { ...toJsonSchema(schema), $schema: undefined };
  // Some servers enforce the schema without showing it to the model, and some ignore it.
  const messages: PromptMessage[] = [
    {
      role: 'system',
      content: `${
        system?.content
      }\nAnswer with one JSON object that fits this schema: ${JSON.stringify(
        shape,
      )}`,
    },
    ...rest,
  ];

  for (let tries = 0; tries < TRIES; tries++) {
    const answer = await complete(
      { ...call, onProgress: () => call.onProgress('') },
      messages,
      {
        type: 'json_schema',
        json_schema: { name, strict: true, schema: shape },
      },
    );
    const result = v.safeParse(
      v.pipe(v.string(), v.parseJson(), schema as v.GenericSchema),
      answer.replace(/^```(?:json)?|```$/g, ''),
    );
    if (result.success) {
      return result.output;
    }
  }
  throw malformed();
}
