import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { previewBasePath } from './protocol';
import {
  buildDevServer,
  projectDirectory,
  ServerStartError,
  startDevServer,
} from './server-process';
import { createProxy, createViteConfig } from './vite-config';

const metroPort = process.env.METRO_PORT ?? '8081';
const metroUrl = `http://localhost:${metroPort}`;
const previewPort = Number(process.env.PREVIEW_PORT ?? 5173);

function startMetro() {
  const cli = path.join(projectDirectory, 'node_modules/react-native/cli.js');
  const args = [cli, 'start', '--port', metroPort, '--no-interactive'];
  return spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function waitForMetro(metro: ChildProcess) {
  while (metro.exitCode === null && metro.signalCode === null) {
    const response = await fetch(`${metroUrl}/status`).catch(() => null);
    if (response?.ok) {
      return;
    }
    await setTimeout(250);
  }
  throw new Error(`Metro did not start on port ${metroPort}; check METRO_PORT`);
}

async function startPreview(serverUrl: string) {
  const { createServer } = await import('vite');
  const preview = await createServer({
    ...createViteConfig('development'),
    server: {
      host: '127.0.0.1',
      port: previewPort,
      strictPort: true,
      proxy: createProxy(serverUrl),
    },
  });
  await preview.listen();
}

/** Runs until a signal arrives or a process exits, and returns the exit code. */
async function runDevelopmentStack(): Promise<number> {
  console.log('Compiling and starting the server...');
  const executable = buildDevServer(path.join(projectDirectory, 'build'));
  const server = await startDevServer(executable, []);
  const metro = startMetro();
  const metroExited = once(metro, 'exit');

  try {
    await Promise.all([startPreview(server.url), waitForMetro(metro)]);
    console.log(`
  Preview  http://127.0.0.1:${previewPort}${previewBasePath}
  Server   ${server.url}
  Inbox    ${server.url}/dev/inbox
  Metro    ${metroUrl}

  Press Ctrl-C to stop.
`);
    const signals = ['SIGINT', 'SIGTERM'].map(name => once(process, name));
    return await Promise.race([
      Promise.race(signals).then(() => 0),
      Promise.race([server.exited, metroExited]).then(() => 1),
    ]);
  } finally {
    metro.kill();
    await Promise.all([server.stop(), metroExited]);
  }
}

runDevelopmentStack().then(process.exit, (error: Error) => {
  if (!(error instanceof ServerStartError)) {
    console.error(error.message);
  }
  process.exit(1);
});
