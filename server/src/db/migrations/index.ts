/** Every migration, oldest first. One that has been released is never edited: add another. */

import { createAccountTables } from './001-accounts';
import { createRecordTable } from './002-records';
import { createPhotoTable } from './003-photos';
import { createRateTable } from './004-rates';
import { createPageReader } from './005-record-pages';
import { createRecordWriting } from './006-record-writer';

export const MIGRATIONS = [
  { name: '001-accounts', sql: createAccountTables },
  { name: '002-records', sql: createRecordTable },
  { name: '003-photos', sql: createPhotoTable },
  { name: '004-rates', sql: createRateTable },
  { name: '005-record-pages', sql: createPageReader },
  { name: '006-record-writer', sql: createRecordWriting },
];
