import * as v from 'valibot';
import {
  AUDIENCES,
  type Audience,
  type IncomingItem,
  type ItemType,
  type Message,
  type Subject,
} from '../../../../src/domain/records/inboxItem';
import { postSubject } from '../postSubject';
import { InstantSchema, WebUrlSchema } from '../responses';
import type { Instance, Self } from './client';
import { plainText } from './plainText';

export const VISIBILITIES: Record<Audience, string> = {
  public: 'public',
  unlisted: 'unlisted',
  followers: 'private',
  private: 'direct',
};

export const AccountSchema = v.object({
  id: v.string(),
  acct: v.string(),
  display_name: v.nullish(v.string()),
  avatar: WebUrlSchema,
});

export const BriefStatusSchema = v.object({
  id: v.string(),
  url: WebUrlSchema,
  content: v.string(),
});

export const StatusSchema = v.object({
  ...BriefStatusSchema.entries,
  created_at: InstantSchema,
  account: AccountSchema,
  visibility: v.string(),
  spoiler_text: v.nullish(v.string()),
  in_reply_to_id: v.nullish(v.string()),
  in_reply_to_account_id: v.nullish(v.string()),
  mentions: v.nullish(
    v.array(v.object({ id: v.string(), acct: v.string() })),
    [],
  ),
  media_attachments: v.nullish(
    v.array(
      v.object({
        preview_url: WebUrlSchema,
        description: v.nullish(v.string(), ''),
      }),
    ),
    [],
  ),
  quote: v.fallback(
    v.nullish(v.object({ quoted_status: v.nullish(BriefStatusSchema) })),
    undefined,
  ),
});
export type Status = v.InferOutput<typeof StatusSchema>;

/** Accounts on the same server come without a domain. */
export function fullHandle(acct: string, { domain }: Instance): string {
  return acct.includes('@') ? `@${acct}` : `@${acct}@${domain}`;
}

export function subjectOf({
  id,
  url,
  content,
}: v.InferOutput<typeof BriefStatusSchema>): Subject {
  return postSubject(id, plainText(content), url);
}

export function messageOf(status: Status, instance: Instance): Message {
  const { account } = status;
  const media = status.media_attachments.flatMap(
    ({ preview_url: url, description: alt }) => (url ? { url, alt } : []),
  );
  return {
    externalId: status.id,
    authorId: `${account.id}@${instance.host}`,
    authorHandle: fullHandle(account.acct, instance),
    authorName: account.display_name || account.acct,
    authorAvatar: account.avatar,
    text: plainText(status.content),
    warning: status.spoiler_text || undefined,
    media: media.length > 0 ? media : undefined,
    createdAt: status.created_at,
  };
}

/** Other servers have more visibilities. An unknown one is treated as private. */
export function audienceOf({ visibility }: Status): Audience {
  return (
    AUDIENCES.find(audience => VISIBILITIES[audience] === visibility) ??
    'private'
  );
}

function typeOf(status: Status, self: Self, isQuote: boolean): ItemType {
  if (status.visibility === 'direct') {
    return 'dm';
  }
  if (isQuote) {
    return 'quote';
  }
  return status.in_reply_to_account_id === self.id ? 'reply' : 'mention';
}

export function itemOf(
  status: Status,
  self: Self,
  isQuote: boolean,
): IncomingItem {
  const others = [status.account, ...status.mentions].filter(
    account => account.id !== self.id,
  );
  return {
    ...messageOf(status, self),
    type: typeOf(status, self, isQuote),
    url: status.url,
    parentUri: status.in_reply_to_id ?? undefined,
    audience: audienceOf(status),
    replyMentions: [
      ...new Set(others.map(account => fullHandle(account.acct, self))),
    ],
  };
}
