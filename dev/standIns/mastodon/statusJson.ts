import escapeHtml from 'escape-html';
import { isoTime } from '../kit';
import type { Account, Status } from './accounts';

/** Mentions lose their domain, as they do in Mastodon's HTML. */
function contentOf(text: string): string {
  const linked = escapeHtml(text).replace(
    /(?<!\S)@(\w+)(@[\w.-]*\w)?/g,
    '<span class="h-card"><a class="u-url mention">@<span>$1</span></a></span>',
  );
  return linked
    .split('\n\n')
    .map(paragraph => `<p>${paragraph.replaceAll('\n', '<br />')}</p>`)
    .join('');
}

export function statusJson(account: Account, status: Status): object {
  const { id, author, parent, quoted } = status;
  return {
    id,
    url: `https://${account.host}/@${author.acct}/${id}`,
    created_at: isoTime(status.createdAt),
    account: author,
    content:
      (quoted ? '<p class="quote-inline">RE: <a>a link</a></p>' : '') +
      contentOf(status.text),
    visibility: status.visibility,
    spoiler_text: status.warning ?? '',
    in_reply_to_id: parent?.id ?? null,
    in_reply_to_account_id: parent?.author.id ?? null,
    mentions: author === account.self ? [] : [account.self],
    media_attachments: [],
    quote: quoted
      ? { state: 'accepted', quoted_status: statusJson(account, quoted) }
      : null,
    ...status.raw,
  };
}
