import * as v from 'valibot';

export const MAX_WORKSPACES = 100;
export const MAX_MEMBERS = 25;
export const INVITATIONS_A_DAY = 50;
export const INVITATION_DAYS = 7;
export const MAX_BRAND_COLORS = 6;
export const LOGO_PIXELS = 256;
const MAX_LOGO_BYTES = 100 * 1024;

/** Takes `1A2B3C` and `#abc` too, and gives `#rrggbb`. */
export const ColorSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.regex(/^#?([\da-f]{3}){1,2}$/, 'Enter a hex color, such as #1D4ED8.'),
  v.transform(typed => {
    const digits = typed.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  }),
);

/** Only an inline picture: an address would have every member's phone call its host. */
export const LogoSchema = v.pipe(
  v.string(),
  v.check(
    uri => ((uri.length - uri.indexOf(',') - 1) * 3) / 4 <= MAX_LOGO_BYTES,
    'A logo can be at most 100 KB. Choose a simpler picture, or a JPEG.',
  ),
  v.regex(
    /^data:image\/(png|jpe?g|webp|gif);base64,[A-Za-z\d+/]+=*$/,
    'Choose a PNG, JPEG, WebP or GIF picture.',
  ),
);
