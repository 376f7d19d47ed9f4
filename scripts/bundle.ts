import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findBundleViolations } from './bundle-checks';

const PLATFORMS = ['ios', 'android'];

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const projectDirectory = path.resolve(__dirname, '..');

function resolvePackageFile(
  packageName: string,
  ...segments: string[]
): string {
  return path.join(
    path.dirname(require.resolve(`${packageName}/package.json`)),
    ...segments,
  );
}

function resolveHermesc(): string {
  const binary = HERMESC_BY_HOST[process.platform];
  if (binary === undefined) {
    throw new Error(`hermesc is not available for host "${process.platform}"`);
  }
  return resolvePackageFile('hermes-compiler', 'hermesc', binary);
}

function runCommand(executable: string, commandArguments: string[]): void {
  execFileSync(executable, commandArguments, {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
}

/** Builds `build/<platform>/main.hbc` as the native release builds do, and returns its violations. */
function buildBundle(platform: string): string[] {
  const outputDirectory = path.join(projectDirectory, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'main.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(resolveHermesc(), [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const bytecodeBytes = statSync(bytecodePath).size;
  console.log(
    `${path.relative(projectDirectory, bytecodePath)}: ${bytecodeBytes} bytes, ${sources.length} modules`,
  );
  return findBundleViolations({ projectDirectory, sources, bytecodeBytes }).map(
    violation => `${platform}: ${violation}`,
  );
}

const violations = PLATFORMS.flatMap(buildBundle);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
}
