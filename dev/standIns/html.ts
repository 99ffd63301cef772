import escapeHtml from 'escape-html';

class Html {
  constructor(readonly text: string) {}
}

/** A template in which everything but other templates is escaped. */
export function html(parts: TemplateStringsArray, ...values: unknown[]): Html {
  const draw = (value: unknown): string =>
    value instanceof Html ? value.text : escapeHtml(String(value ?? ''));
  return new Html(
    parts
      .map((part, index) => part + [values[index]].flat().map(draw).join(''))
      .join(''),
  );
}

export function page(title: string, body: Html): string {
  return html`<!DOCTYPE html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <meta name="color-scheme" content="light dark" />
      <title>${title}</title>
      <style>
        :root {
          --canvas: light-dark(#f9fafb, #101010);
          --card: light-dark(#ffffff, #1f1f1f);
          --text: light-dark(#111827, #f3f4f6);
          --quiet: light-dark(#636a77, #9ca3af);
          --rule: light-dark(#e5e7eb, #333333);
        }
        * {
          box-sizing: border-box;
        }
        body {
          max-width: 560px;
          margin: 24px auto;
          padding: 0 16px;
          font: 15px/1.45 system-ui, sans-serif;
          color: var(--text);
          background: var(--canvas);
          overflow-wrap: anywhere;
        }
        h1 {
          margin: 0;
          font-size: 22px;
        }
        h2 {
          margin: 20px 0 6px;
          font-size: 14px;
        }
        p {
          margin: 6px 0;
          color: var(--quiet);
        }
        a {
          color: var(--text);
        }
        ul {
          margin: 0 0 12px;
          padding: 0;
          list-style: none;
          border: 1px solid var(--rule);
          border-radius: 14px;
          background: var(--card);
        }
        li {
          padding: 8px 14px;
        }
        li + li {
          border-top: 1px solid var(--rule);
        }
        code {
          font-size: 12px;
        }
        label {
          display: block;
          margin: 14px 0;
          font-size: 14px;
          font-weight: 600;
        }
        select,
        input,
        textarea,
        button {
          min-height: 46px;
          padding: 10px 12px;
          font: 16px system-ui, sans-serif;
          color: inherit;
          border: 1px solid #8b919c;
          border-radius: 10px;
          background: var(--card);
        }
        label > * {
          width: 100%;
          margin-top: 6px;
        }
        button {
          flex: 1 1 auto;
          font-weight: 600;
          cursor: pointer;
        }
        .actions {
          display: flex;
          flex-wrap: wrap;
          gap: 8px;
        }
        .actions > :first-child {
          color: var(--canvas);
          border-color: var(--text);
          background: var(--text);
        }
      </style>
      <h1>${title}</h1>
      ${body}
    </html>`.text;
}
