/** Each OpenAPI document, as the contract has it now, and where it is kept. */

import { join } from 'node:path';
import { cloudApi } from './cloudApi';
import { toOpenApi } from './document';
import { siteApi } from './siteApi';

export const OPEN_API_DOCUMENTS = [
  { name: 'cloud', json: toOpenApi(cloudApi) },
  { name: 'site', json: toOpenApi(siteApi) },
].map(document => ({
  ...document,
  path: join(__dirname, `../../docs/api/${document.name}.openapi.json`),
}));
