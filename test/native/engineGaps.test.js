import '../../native/polyfills';
import { phoneTimeZone } from '../../src/utils/formatTime';
import { knownTimeZone } from '../../src/utils/knownTimeZone';
import { parseAddress } from '../../src/utils/parseAddress';

test('the phone’s URL reads the address that a platform sign-in returns to', () => {
  const { host, search } = new URL('creatorinbox://connected?code=a=b');
  expect([host, search]).toEqual(['connected', '?code=a=b']);
});

test('look-alike letters in a host show as punycode', () => {
  expect(parseAddress('https://\u0430pple.test:8443/a').href).toBe(
    'https://xn--pple-43d.test:8443/a',
  );
  expect(parseAddress('about:blank').href).toBe('about:blank');
});

test('a zone that this phone knows by an earlier name is read by that name', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  expect(
    ['Asia/Kolkata', 'Europe/Oslo', 'Mars/Olympus'].map(knownTimeZone),
  ).toEqual(['Asia/Calcutta', 'Europe/Oslo', phoneTimeZone()]);
});
