import { toggleCommonText } from './common-notes';

test('fills a blank note', () => {
  expect(toggleCommonText(' \n', 'Too old.')).toBe('Too old.');
});

test('appends to a typed note', () => {
  expect(toggleCommonText('Hi Maya. ', 'Too old.')).toBe(
    'Hi Maya.\n\nToo old.',
  );
});

test('removes a text that the note already has, and keeps what surrounds it', () => {
  expect(toggleCommonText('Hi Maya.\n\nToo old.\n\nThanks', 'Too old.')).toBe(
    'Hi Maya.\n\nThanks',
  );
});
