import { expect, test } from 'bun:test';
import { checkCases } from './chart-cases';
import csv from './charts.csv' with { type: 'text' };

test('5,000 births, mostly at the edges, get the pillars, solar time and lunar date computed independently', () => {
  expect(checkCases(csv)).toEqual({ tried: 5000, wrong: [] });
});
