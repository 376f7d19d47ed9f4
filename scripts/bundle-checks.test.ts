import { findBundleViolations, MAX_BYTECODE_BYTES } from './bundle-checks';

const bundle = {
  projectDirectory: '/project',
  sources: [
    '__prelude__',
    '/project/src/device.ts',
    '/project/node_modules/library/test/index.js',
  ],
  bytecodeBytes: MAX_BYTECODE_BYTES,
};

test('accepts a bundle of production modules at the size limit', () => {
  expect(findBundleViolations(bundle)).toEqual([]);
});

test.each(['dev/fakes/device.ts', 'test/factories.ts'])(
  'refuses a bundle that contains %s',
  source => {
    expect(
      findBundleViolations({ ...bundle, sources: [`/project/${source}`] }),
    ).toEqual([expect.stringContaining(source)]);
  },
);

test('refuses bytecode over the size limit', () => {
  expect(
    findBundleViolations({ ...bundle, bytecodeBytes: MAX_BYTECODE_BYTES + 1 }),
  ).toEqual([expect.stringContaining('over the limit')]);
});
