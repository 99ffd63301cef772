import * as v from 'valibot';
import {
  readCount,
  readOptionalSetting,
  readSetting,
  type Environment,
} from '../readSetting';

/** Undefined unless the operator has named a model server. There is no default vendor. */
export function readAiSettings(env: Environment) {
  const baseUrl = readOptionalSetting(
    env,
    'AI_BASE_URL',
    v.pipe(v.string(), v.url()),
    'the address of an OpenAI-compatible API',
  );
  if (!baseUrl) {
    return undefined;
  }
  const apiKey = readOptionalSetting(
    env,
    'AI_API_KEY',
    v.string(),
    'the model server’s key',
  );
  return {
    baseUrl: baseUrl.replace(/\/+$/, ''),
    apiKey,
    model: readSetting(env, 'AI_MODEL', v.string(), 'the model’s name'),
    provider:
      readOptionalSetting(env, 'AI_PROVIDER_NAME', v.string(), 'a name') ??
      new URL(baseUrl).host,
    maxTokensField: readSetting(
      env,
      'AI_MAX_TOKENS_FIELD',
      v.optional(
        v.picklist(['max_tokens', 'max_completion_tokens']),
        'max_tokens',
      ),
      'max_tokens or max_completion_tokens',
    ),
    maxTokens: readCount(env, 'AI_MAX_TOKENS', 2_000),
    knowledgeCharacters: readCount(env, 'AI_KNOWLEDGE_CHARACTERS', 16_000),
    callsAMinute: readCount(env, 'AI_CALLS_A_MINUTE', 20),
    callsADay: readCount(env, 'AI_CALLS_A_DAY', 1_000),
  };
}

export type AiSettings = NonNullable<ReturnType<typeof readAiSettings>>;
