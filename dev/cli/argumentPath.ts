import { resolve } from 'node:path';

/** npm runs a script in the package's directory, and sets INIT_CWD to the caller's. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
