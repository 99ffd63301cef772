import { toASCII } from 'punycode/';

/** The address as a browser will read it, so look-alike letters show as punycode. A phone's URL leaves them. */
export function parseAddress(url: string): URL {
  const { href, hostname } = new URL(url);
  return new URL(href.replace(hostname, () => toASCII(hostname)));
}
