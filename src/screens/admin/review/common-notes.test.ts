import { insertCommonText } from './common-notes';

const commonTexts = ['Too old.', 'Hard to read.'];

test('fills a blank note', () => {
  expect(insertCommonText(' \n', 'Too old.', commonTexts)).toBe('Too old.');
});

test('replaces another common text and keeps what surrounds it', () => {
  expect(
    insertCommonText('Hi Maya. Too old. Thanks', 'Hard to read.', commonTexts),
  ).toBe('Hi Maya. Hard to read. Thanks');
});

test('appends to a typed note', () => {
  expect(insertCommonText('Hi Maya. ', 'Too old.', commonTexts)).toBe(
    'Hi Maya.\n\nToo old.',
  );
});
