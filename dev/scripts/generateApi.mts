import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import { getPythonPath, SERVER_DIRECTORY } from './python';

const openApiJson = execFileSync(getPythonPath(), ['-m', 'dev.export_openapi'], {
  cwd: SERVER_DIRECTORY,
  encoding: 'utf8',
});
const typeNodes = await generateTypes(openApiJson, { defaultNonNullable: false });

const generatedFiles = {
  'server/openapi.json': openApiJson,
  'src/services/api/generated/schema.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [path, content] of Object.entries(generatedFiles)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} does not match the server. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
