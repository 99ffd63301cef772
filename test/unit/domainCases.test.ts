import { describe, expect, test } from 'vitest';
import * as domain from '../../src/domain';
import cases from './domainCases.json';

describe.each(Object.entries(cases))('%s', (name, rows) => {
  test.each(rows)('$args gives $want', ({ args, want }) => {
    expect(domain[name](...args)).toBe(want);
  });
});
