import { startDevServer } from '../../dev/server-process';
import { createProxy, createViteConfig } from '../../dev/vite-config';

export interface Stack {
  serverUrl: string;
  previewUrl: string;
  stop(): Promise<void>;
}

/** Starts a server on an ephemeral database and the prebuilt preview, both on free ports. */
export async function startStack(
  mailRetryDelays: string,
  environment: Record<string, string> = {},
): Promise<Stack> {
  const server = await startDevServer(
    process.env.E2E_SERVER_EXECUTABLE!,
    ['-ephemeral'],
    {
      SERVER_PORT: '0',
      MAIL_RETRY_DELAYS: mailRetryDelays,
      TESSERACT_PATH: 'none',
      ...environment,
    },
  );

  const vite = await import('vite');
  const preview = await vite.preview({
    ...createViteConfig('production'),
    logLevel: 'silent',
    build: { outDir: process.env.E2E_PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: createProxy(server.url) },
  });

  return {
    serverUrl: server.url,
    previewUrl: new URL(preview.resolvedUrls!.local[0]).origin,
    async stop() {
      await server.stop();
      await preview.close();
    },
  };
}
