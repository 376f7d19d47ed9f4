import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildDevServer } from '../../dev/server-process';
import { createViteConfig } from '../../dev/vite-config';

/** Builds the server and the preview once, in a directory that only this run uses. */
export default async function buildArtifacts() {
  const directory = await mkdtemp(path.join(tmpdir(), 'readdress-e2e-'));
  const outDir = path.join(directory, 'preview');

  // Vite reads NODE_ENV too, to select React's development build.
  const mode =
    process.env.NODE_ENV === 'development' ? 'development' : 'production';
  const { build, mergeConfig } = await import('vite');
  await build(
    mergeConfig(createViteConfig(mode), {
      build: { outDir, emptyOutDir: true },
    }),
  );

  // Workers inherit the environment.
  process.env.E2E_PREVIEW_DIRECTORY = outDir;
  process.env.E2E_SERVER_EXECUTABLE = buildDevServer(directory);

  return () => rm(directory, { recursive: true });
}
