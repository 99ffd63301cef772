export type Selection = { start: number; end: number };
export type Edited = { text: string; selection: Selection };

const LINE_MARKER = /^(?:#{1,6}|[-*+]|\d+\.) /;

/** Markdown ignores emphasis that starts or ends with a space. */
function splitAround({ text, selection: { start, end } }: Edited) {
  const chosen = text.slice(start, end);
  const from = start + chosen.length - chosen.trimStart().length;
  const inner = chosen.trim();
  return {
    before: text.slice(0, from),
    inner,
    after: text.slice(from + inner.length),
  };
}

function joined(before: string, inner: string, after: string): Edited {
  return {
    text: before + inner + after,
    selection: { start: before.length, end: before.length + inner.length },
  };
}

/** One star is italic, two are bold and three are both. */
export function toggleEmphasis(edited: Edited, stars: '*' | '**'): Edited {
  const { before, inner, after } = splitAround(edited);
  const around = ['***', '**', '*'].find(
    mark => before.endsWith(mark) && after.startsWith(mark),
  );
  const isOn = around === stars || around === '***';
  // Emphasis cannot cross a paragraph, so each line gets its own.
  return isOn
    ? joined(
        before.slice(0, -stars.length),
        inner.split(`${stars}\n`).join('\n').split(`\n${stars}`).join('\n'),
        after.slice(stars.length),
      )
    : joined(
        before + stars,
        inner.replace(/ *\n\s*/g, `${stars}$&${stars}`),
        stars + after,
      );
}

/** Makes the selected lines headings or list entries, or plain again if they all are. */
export function toggleLines(
  { text, selection: { start, end } }: Edited,
  marker: '## ' | '- ',
): Edited {
  const from = text.slice(0, start).lastIndexOf('\n') + 1;
  const until = `${text}\n`.indexOf(
    '\n',
    Math.min(text.length, Math.max(start, end - 1)),
  );
  const lines = text.slice(from, until).split('\n');
  const isGap = (line: string) => !line && lines.length > 1;
  const isOn = lines.every(line => isGap(line) || line.startsWith(marker));
  const changed = lines.map(
    line => (isOn || isGap(line) ? '' : marker) + line.replace(LINE_MARKER, ''),
  );
  return joined(
    text.slice(0, from) + changed.join('\n'),
    '',
    text.slice(until),
  );
}

export function insertLink(edited: Edited, address: string): Edited {
  const { before, inner, after } = splitAround(edited);
  const link = inner
    ? `[${inner.replace(/[[\]]/g, '\\$&')}](${address.replace(
        /[()]/g,
        '\\$&',
      )})`
    : `<${address}>`;
  return joined(before + link, '', after);
}
