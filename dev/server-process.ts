import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const projectDirectory = path.dirname(__dirname);

interface ServerProcess {
  url: string;
  /** Resolves when the process has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** Compiles server/dev into `outputDirectory` and returns the executable's path. */
export function buildDevServer(outputDirectory: string): string {
  const extension = process.platform === 'win32' ? '.exe' : '';
  const executable = path.join(outputDirectory, `readdress-dev${extension}`);
  // Linking is faster without debug information.
  execFileSync('go', ['build', '-ldflags=-w', '-o', executable, './dev'], {
    cwd: path.join(projectDirectory, 'server'),
    stdio: 'inherit',
  });
  return executable;
}

/**
 * Starts the development server and resolves once it prints its URL. The server
 * exits when its standard input closes, so it cannot outlive this process.
 */
export async function startDevServer(
  executable: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(executable, ['-exit-with-stdin', ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  for await (const url of createInterface(child.stdout)) {
    return {
      url,
      exited,
      async stop() {
        child.stdin.end();
        await exited;
      },
    };
  }
  throw new ServerStartError('The development server exited during start-up');
}

/** The server has already written the cause to standard error. */
export class ServerStartError extends Error {}
