import path from 'node:path';

export const MAX_BYTECODE_BYTES = 4_500_000;

const DEVELOPMENT_DIRECTORIES = ['dev', 'test'];

interface Bundle {
  projectDirectory: string;
  /** The `sources` of the bundle's source map. */
  sources: string[];
  bytecodeBytes: number;
}

/** Returns one message for each reason not to release the bundle. */
export function findBundleViolations({
  projectDirectory,
  sources,
  bytecodeBytes,
}: Bundle): string[] {
  const violations = sources
    .map(source => path.relative(projectDirectory, source))
    .filter(source =>
      DEVELOPMENT_DIRECTORIES.some(directory =>
        source.startsWith(directory + path.sep),
      ),
    )
    .map(source => `the bundle contains development module ${source}`);
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(
      `the bytecode has ${bytecodeBytes} bytes, over the limit of ${MAX_BYTECODE_BYTES}`,
    );
  }
  return violations;
}
