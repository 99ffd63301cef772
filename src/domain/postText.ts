import MarkdownIt from 'markdown-it';

type Token = ReturnType<MarkdownIt['parse']>[number];

const PARSER = new MarkdownIt().disable('newline');
const CODE_FENCE = /^```\w*$\n?/gm;
const HEADING = /^ {0,3}#{1,6} +/gm;
const BULLET = /^( *)[-*+] +/gm;
const INSIDE_ADDRESS = /(?:https?:\/\/\S*|[@#])$/;
const LONGEST_ADDRESS = 2000;

function inlineText(tokens: Token[]): string {
  let text = '';
  const opened: { at: number; href: string | null; kept: string }[] = [];
  for (const token of tokens) {
    if (token.nesting === 1) {
      const href = token.attrGet('href');
      // The underscores of `@_ann_` or `/_drafts_/` are not emphasis.
      const isLiteral =
        href === null && INSIDE_ADDRESS.test(text.slice(-LONGEST_ADDRESS));
      const kept = isLiteral ? token.markup : '';
      opened.push({ at: text.length, href, kept });
      text += kept;
    } else if (token.nesting === -1) {
      const { at, href, kept = '' } = opened.pop() ?? {};
      const needsAddress =
        href && token.markup !== 'autolink' && text.slice(at) !== href;
      text += needsAddress ? ` (${href})` : kept;
    } else if (token.type === 'hardbreak') {
      text += '\n';
    } else {
      text += token.attrGet('src') ?? token.content;
    }
  }
  return text;
}

/**
 * Markdown as the plain text that is posted. Links keep their addresses. Blocks are not parsed,
 * so that line breaks, numbers and quotes go out exactly as they were typed.
 */
export function postTextOf(markdown: string): string {
  return markdown
    .replace(/\r\n?/g, '\n')
    .replace(CODE_FENCE, '')
    .replace(HEADING, '')
    .replace(BULLET, '$1• ')
    .split('\n\n')
    .map(paragraph =>
      inlineText(PARSER.parseInline(paragraph, {})[0]?.children ?? []),
    )
    .join('\n\n')
    .trim();
}
