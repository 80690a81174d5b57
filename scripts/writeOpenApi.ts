/** Writes docs/api/ from the zod contracts. */

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { OPEN_API_DOCUMENTS } from './openApi';

for (const { path, json } of OPEN_API_DOCUMENTS) {
  writeFileSync(path, json);
  execFileSync('prettier', ['--write', path], { stdio: 'inherit' });
}
