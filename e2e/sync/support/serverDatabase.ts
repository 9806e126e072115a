import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { getPythonPath, SERVER_DIRECTORY } from '@dev/scripts/python';
import { SHARED_DATABASE_SUFFIX } from './devServer';

const MODULE_ARGUMENTS = ['-m', 'dev.scratch_database'];

/** Changes every workspace of the shared server, which is why the test files run one at a time. */
export async function runDatabaseCommand(command: 'back-up' | 'restore' | 'purge-tombstones') {
  const commandArguments = [...MODULE_ARGUMENTS, SHARED_DATABASE_SUFFIX, command];
  await promisify(execFile)(getPythonPath(), commandArguments, { cwd: SERVER_DIRECTORY });
}

/** Makes the server's next push stop after it has written its records and before it commits. */
export async function blockNextPush(databaseSuffix: string) {
  const child = spawn(getPythonPath(), [...MODULE_ARGUMENTS, databaseSuffix, 'block-next-push'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const outputLines = createInterface(child.stdout)[Symbol.asyncIterator]();

  async function waitForLine(expectedLine: string) {
    const { value: line } = await outputLines.next();
    if (line !== expectedLine) {
      throw new Error(`block-next-push must print ${expectedLine}, got ${line}`);
    }
  }

  await waitForLine('locked');
  return {
    waitUntilBlocked: () => waitForLine('blocked'),
    async dropConnection() {
      child.stdin.end();
      await once(child, 'exit');
    },
  };
}
