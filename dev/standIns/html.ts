import escapeHtml from 'escape-html';

export class Html {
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
        body {
          font: 15px/1.5 system-ui;
          max-width: 640px;
          margin: 20px auto;
          padding: 0 16px;
          overflow-wrap: anywhere;
        }
        h1 {
          font-size: 20px;
        }
        label {
          display: block;
          margin: 10px 0;
        }
        select,
        input,
        textarea,
        button {
          font: inherit;
          padding: 10px;
          box-sizing: border-box;
        }
        select,
        input,
        textarea {
          width: 100%;
        }
      </style>
      <h1>${title}</h1>
      ${body}
    </html>`.text;
}
