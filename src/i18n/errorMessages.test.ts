import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { errors } from './locales/en/errors';

const SERVER_PACKAGE_DIRECTORY = path.join(__dirname, '../../server/pinroute');

function listServerErrorCodes() {
  return readdirSync(SERVER_PACKAGE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('errors.py'))
    .map((file) => readFileSync(path.join(SERVER_PACKAGE_DIRECTORY, file), 'utf8'))
    .flatMap((source) => [...source.matchAll(/^ {4}code(?:: str)? = "(\w+)"/gm)])
    .map((match) => match[1]);
}

test('every error code of the server has a message', () => {
  const codes = listServerErrorCodes();

  expect(codes).toContain('membership_ended');
  expect(codes.filter((code) => !(code in errors.codes))).toEqual([]);
});
