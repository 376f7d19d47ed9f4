import { computePercent } from './percent';

test.each([
  [0, 1000, 0],
  [1, 1000, 1],
  [2, 3, 67],
  [999, 1000, 99],
  [1000, 1000, 100],
])('%i of %i is %i percent', (count, total, expected) => {
  expect(computePercent(count, total)).toBe(expected);
});
