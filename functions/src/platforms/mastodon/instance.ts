import * as v from 'valibot';
import { AppError } from '../../../../src/domain/errors';
import { platformOf } from '../../../../src/domain/platforms';
import type { LengthRule } from '../../../../src/domain/records/platform';
import { callOut } from '../../outbound/http';
import type { Server } from '../../server';
import { isKind, PlatformError } from '../errors';
import { isOk, tryBody } from '../responses';
import { mastodonFailure, type Instance } from './client';

const WebFingerSchema = v.object({
  links: v.array(
    v.object({ rel: v.string(), href: v.optional(v.string(), '') }),
  ),
});

const DescriptionSchema = v.object({
  version: v.string(),
  domain: v.optional(v.string()),
  uri: v.optional(v.string()),
  source_url: v.nullish(v.string(), ''),
  max_toot_chars: v.optional(v.number()),
  configuration: v.optional(
    v.object({
      statuses: v.optional(
        v.object({
          max_characters: v.optional(v.number()),
          characters_reserved_per_url: v.optional(v.number()),
        }),
      ),
    }),
  ),
});
type Description = v.InferOutput<typeof DescriptionSchema>;

/** Takes `@ann@example.com`, `example.com` or a profile's address. */
function parseAddress(typed: string): { user?: string; domain: string } {
  const address = `https://${typed
    .trim()
    .replace(/^https?:\/\//i, '')
    .replace(/^@/, '')}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url?.hostname.includes('.')) {
    throw new AppError(
      'invalid',
      'Enter a handle like @name@mastodon.social, or just the server.',
    );
  }
  return { user: url.username || undefined, domain: url.host };
}

async function hostOfAccount(
  server: Server,
  user: string,
  domain: string,
): Promise<string> {
  const response = await callOut(server, {
    url: `https://${domain}/.well-known/webfinger`,
    query: { resource: `acct:${user}@${domain}` },
    followRedirects: true,
  });
  if (response.status === 429 || response.status >= 500) {
    throw mastodonFailure(server, response);
  }
  const href = tryBody(WebFingerSchema, response)?.links.find(
    link => link.rel === 'self',
  )?.href;
  if (!href || !URL.canParse(href)) {
    throw new PlatformError(
      'refused',
      `No account named @${user}@${domain} was found. Check the spelling.`,
    );
  }
  return new URL(href).host;
}

async function describe(server: Server, host: string): Promise<Description> {
  for (const version of ['v2', 'v1']) {
    const response = await callOut(server, {
      url: `https://${host}/api/${version}/instance`,
    });
    const description = isOk(response) && tryBody(DescriptionSchema, response);
    if (description) {
      return description;
    }
  }
  throw new PlatformError(
    'unavailable',
    `${host} did not answer as a Mastodon server.`,
  );
}

export async function findInstance(
  server: Server,
  typed: string,
): Promise<Instance> {
  const { user, domain } = parseAddress(typed);
  try {
    const host = user ? await hostOfAccount(server, user, domain) : domain;
    const description = await describe(server, host);
    return {
      host,
      domain: (description.domain ?? description.uri ?? host).replace(
        /^https?:\/\//,
        '',
      ),
    };
  } catch (error) {
    throw isKind(error, 'unavailable')
      ? new PlatformError(
          'refused',
          `No Mastodon server answered at ${domain}. Check the spelling, or try again later.`,
        )
      : error;
  }
}

export async function lengthRuleAt(
  server: Server,
  host: string,
): Promise<LengthRule> {
  const description = await describe(server, host);
  const usual = platformOf('mastodon').lengthRule;
  const statuses = description.configuration?.statuses;
  const max =
    statuses?.max_characters ?? description.max_toot_chars ?? usual.max;
  // These speak Mastodon's API but count links and mentions in full.
  if (/gotosocial/i.test(description.source_url)) {
    return { unit: 'codePoint', max };
  }
  if (/pleroma|akkoma/i.test(description.version)) {
    return { unit: 'grapheme', max };
  }
  return {
    ...usual,
    max,
    linkLength: statuses?.characters_reserved_per_url ?? usual.linkLength,
  };
}
