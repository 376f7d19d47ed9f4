import { exec, spawn } from 'node:child_process';
import { once } from 'node:events';

const jestCommand = 'npm run test:app';
// These run in sequence, because together they could exceed PostgreSQL's default of 100 connections.
const databaseCommands = [
  'npm run test:e2e -- --grep "@acceptance|@main"',
  'npm run test:server',
];

async function runWithLiveOutput(command: string) {
  const child = spawn(command, { shell: true, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

function runWithCapturedOutput(command: string) {
  return new Promise<{ isSuccess: boolean; output: string }>(resolve =>
    exec(command, { maxBuffer: Infinity }, (error, stdout, stderr) =>
      resolve({ isSuccess: error === null, output: stdout + stderr }),
    ),
  );
}

/** Runs Jest alongside the other suites, so that one uses the CPU while another waits. Jest's output comes last. */
async function runSuites() {
  const failedCommands: string[] = [];
  const jestRun = runWithCapturedOutput(jestCommand);
  for (const command of databaseCommands) {
    if (!(await runWithLiveOutput(command))) {
      failedCommands.push(command);
    }
  }

  const { isSuccess, output } = await jestRun;
  console.log(output);
  if (!isSuccess) {
    failedCommands.push(jestCommand);
  }

  for (const command of failedCommands) {
    console.error(`Failed: ${command}`);
    process.exitCode = 1;
  }
}

runSuites();
