/** Reads what changed after a cursor, without parsing a record. */

import DataLoader from 'dataloader';
import { QueryTypes, type Sequelize } from 'sequelize';
import { PULL_PAGE_BYTES, PULL_PAGE_RECORDS } from '../../../contract/cloud';
import { sessionEnded } from '../refusal';
import type { SyncStore } from '../sync/syncStore';

const LATEST_CURSORS = `
  SELECT sessions.id, sync_cursor FROM sessions JOIN accounts ON accounts.id = account_id
  WHERE sessions.id = ANY($1)`;

const PAGE =
  'SELECT page_end AS cursor, marks, searches FROM read_records($1, $2, $3, $4)';

interface Page {
  cursor: string | null;
  marks: string | null;
  searches: string | null;
}

export const createPostgresPull = (sequelize: Sequelize): SyncStore['pull'] => {
  // Most pulls find nothing new. Those that arrive together learn so from one query.
  const latestCursors = new DataLoader<string, string | undefined>(
    async sessionIds => {
      const rows = await sequelize.query<{ id: string; sync_cursor: string }>(
        LATEST_CURSORS,
        { bind: [sessionIds], type: QueryTypes.SELECT },
      );
      const cursors = new Map(rows.map(row => [row.id, row.sync_cursor]));
      return sessionIds.map(id => cursors.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async ({ accountId, sessionId }, since) => {
    const latest = await latestCursors.load(sessionId);
    if (latest === undefined) {
      throw sessionEnded();
    }
    const after = since ? Date.parse(since) : 0;
    const page =
      Number(latest) > after
        ? await sequelize.query<Page>(PAGE, {
            bind: [accountId, after, PULL_PAGE_RECORDS, PULL_PAGE_BYTES],
            type: QueryTypes.SELECT,
            plain: true,
          })
        : null;
    const cursor = Number(page?.cursor ?? latest);
    const position = JSON.stringify({
      cursor: new Date(cursor),
      hasMore: cursor < Number(latest),
      serverTime: new Date(),
    });
    const marks = page?.marks ?? '';
    const searches = page?.searches ?? '';
    return `{"marks":[${marks}],"searches":[${searches}],${position.slice(1)}`;
  };
};
