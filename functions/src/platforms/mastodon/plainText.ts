import { Parser } from 'htmlparser2';

const BLOCKS = new Set([
  'p',
  'blockquote',
  'pre',
  'ul',
  'ol',
  'h1',
  'h2',
  'h3',
  'h4',
  'h5',
  'h6',
]);

/** A status's HTML as its author typed it. */
export function plainText(html: string): string {
  let text = '';
  let skippedDepth = 0;
  new Parser({
    onopentag(name, attributes) {
      // Servers add a "RE: address" line for apps that cannot show quotes.
      if (
        skippedDepth > 0 ||
        attributes.class?.split(' ').includes('quote-inline')
      ) {
        skippedDepth++;
      } else if (name === 'br') {
        text += '\n';
      }
    },
    ontext(piece) {
      if (skippedDepth === 0) {
        text += piece;
      }
    },
    onclosetag(name) {
      if (skippedDepth > 0) {
        skippedDepth--;
      } else if (BLOCKS.has(name)) {
        text += '\n\n';
      } else if (name === 'li') {
        text += '\n';
      }
    },
  }).end(html);
  return text.trim();
}
