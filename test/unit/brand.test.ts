import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';
import { ColorSchema } from '../../src/domain/team';
import { inkOn } from '../../src/theme/brand';

test('initials change from white to black at the grey where white stops reaching 4.5', () => {
  expect(['#000000', '#757575', '#0000ff'].map(inkOn)).toEqual(
    Array(3).fill('#ffffff'),
  );
  expect(['#ffffff', '#777777', '#ff0000'].map(inkOn)).toEqual(
    Array(3).fill('#000000'),
  );
});

test('a colour is the same however it is typed', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9a-f]{6}$/), digits => {
      expect(v.parse(ColorSchema, ` ${digits.toUpperCase()} `)).toBe(
        `#${digits}`,
      );
    }),
    { seed: 1 },
  );
});
