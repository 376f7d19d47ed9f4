import isolationCases from '../../testdata/isolation.json';
import { isolateText, joinIsolated } from './bidi';

test.each(isolationCases)('agrees with the server: $note', testCase => {
  expect(isolateText(testCase.input)).toBe(testCase.expected);
});

test('keeps a postal code out of the direction of the city before it', () => {
  expect(joinIsolated(['تهران', '11936-54321'])).toBe(
    '\u200E\u2068تهران\u2069, 11936-54321',
  );
});

test('omits an empty part with its separator', () => {
  expect(joinIsolated(['Leeds', '', undefined, '2 files'], ' · ')).toBe(
    'Leeds · 2 files',
  );
});
