import { readFileSync } from 'node:fs';
import { OPEN_API_DOCUMENTS } from './openApi';

it.each(OPEN_API_DOCUMENTS)(
  'has the $name document up to date (else run `npm run docs:api`)',
  ({ path, json }) => {
    expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(JSON.parse(json));
  },
);
