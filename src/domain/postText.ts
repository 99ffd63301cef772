import MarkdownIt from 'markdown-it';

type Token = ReturnType<MarkdownIt['parse']>[number];

// Tables and footnote-like lines are posted as they were typed.
const PARSER = new MarkdownIt().disable(['table', 'reference']);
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
    } else if (token.type.endsWith('break')) {
      text += '\n';
    } else {
      text += token.attrGet('src') ?? token.content;
    }
  }
  return text;
}

/** Markdown as the plain text that is posted. Lists keep their markers, and links their addresses. */
export function postTextOf(markdown: string): string {
  let text = '';
  let marker = '';
  let lastLine = 0;
  /** The next number of each open list, or null for bullets. */
  const lists: (number | null)[] = [];

  for (const token of PARSER.parse(markdown, {})) {
    if (token.type.endsWith('_list_open')) {
      lists.push(
        token.tag === 'ol' ? Number(token.attrGet('start') ?? 1) : null,
      );
    } else if (token.type.endsWith('_list_close')) {
      lists.pop();
    } else if (token.type === 'list_item_open') {
      const number = lists.pop() ?? null;
      marker =
        '  '.repeat(lists.length) + (number === null ? '• ' : `${number}. `);
      lists.push(number === null ? null : number + 1);
    } else if (token.type === 'list_item_close') {
      marker = '';
    } else if (token.nesting === 0) {
      const [firstLine = 0, endLine = 0] = token.map ?? [];
      const block = token.children
        ? inlineText(token.children)
        : token.content.trimEnd() || token.markup.slice(0, 3);
      text += (firstLine > lastLine ? '\n\n' : '\n') + marker + block;
      marker = '';
      lastLine = endLine;
    }
  }
  return text.trim();
}
