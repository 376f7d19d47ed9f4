import { getRevealDistance } from './FormScrollView';

const viewport = { top: 100, height: 300 };

test.each([
  ['does not scroll to a visible field', { top: 200, height: 80 }, 0],
  [
    'scrolls a covered field clear of the keyboard',
    { top: 380, height: 80 },
    72,
  ],
  ['scrolls back to a field above the viewport', { top: 60, height: 80 }, -40],
  [
    'shows the top of a field that is taller than the viewport',
    { top: 250, height: 400 },
    150,
  ],
])('%s', (_name, field, expectedDistance) => {
  expect(getRevealDistance(field, viewport)).toBe(expectedDistance);
});
