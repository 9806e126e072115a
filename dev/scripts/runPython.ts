import { spawn } from 'node:child_process';
import { getPythonPath, SERVER_DIRECTORY } from './python';

const python = spawn(getPythonPath(), ['-u', ...process.argv.slice(2)], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
process.on('SIGTERM', () => python.kill('SIGTERM'));
python.on('exit', (exitCode) => process.exit(exitCode ?? 1));
