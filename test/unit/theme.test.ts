import { describe, expect, test } from 'vitest';
import { AVATAR_TINTS, PALETTES, TONES } from '../../src/theme/palette';

function luminance(hex) {
  const [r, g, b] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(c => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b + 0.05;
}

function contrast(pair) {
  const values = pair.map(luminance);
  return Math.max(...values) / Math.min(...values);
}

describe.each(Object.entries(PALETTES))('%s', (scheme, palette) => {
  test('all text has a contrast of at least 4.5', () => {
    const inks = [
      'heading',
      'text',
      'supporting',
      'quiet',
      'link',
      'error',
      'positive',
      'warning',
      'accent',
      'sending',
    ];
    const named = [
      ...inks.flatMap(ink =>
        ['canvas', 'sheet', 'card', 'fill'].map(ground => [ink, ground]),
      ),
      ...Object.values(TONES).map(({ color, fill }) => [color, fill]),
      ['onAction', 'action'],
      ['onBubble', 'bubble'],
      ['supporting', 'outline'],
    ];
    const pairs = [
      ...named.map(names => names.map(name => palette[name])),
      ...AVATAR_TINTS[scheme],
    ];
    expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
  });
});
