import { createUuid } from './uuid';

test('sets the version and the variant, and keeps the other random bits', () => {
  const random = {
    getRandomBytes: (count: number) => new Uint8Array(count).fill(0xff),
  };
  expect(createUuid(random)).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});
