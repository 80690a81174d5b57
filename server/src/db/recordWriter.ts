/** Calls the SQL function write_records. Small pushes that arrive together share one commit. */

import DataLoader from 'dataloader';
import { QueryTypes, type Sequelize } from 'sequelize';
import type { Caller } from '../auth/tokens';
import { sessionEnded } from '../refusal';
import { COLLECTIONS } from '../sync/collections';
import type { Change } from '../sync/screening';

/** A larger push gains more from a connection of its own. */
const SMALL_PUSH_RECORDS = 4;
const PUSHES_PER_COMMIT = 16;

export interface Write {
  merged: Change;
  /** The cursor of the stored copy that went into `merged`. */
  mergedFrom: number | null;
}

export interface Unwritten {
  place: number;
  storedCursor: number | null;
  /** Null when the record lacked only room. */
  storedJson: string | null;
}

interface Call {
  caller: Caller;
  writes: Write[];
}

/** Null when the session has ended. */
type Outcome = Unwritten[] | null;

export const createRecordWriter = (
  sequelize: Sequelize,
  quotaBytes: number,
): ((caller: Caller, writes: Write[]) => Promise<Unwritten[]>) => {
  const argumentsOf = ({ caller, writes }: Call): unknown[] => {
    const rows = writes.map(write => write.merged);
    return [
      caller.sessionId,
      quotaBytes,
      rows.map(row => row.collection),
      rows.map(row => JSON.stringify(row.id)),
      rows.map(row => Date.parse(row.record.updatedAt)),
      rows.map(row => COLLECTIONS[row.collection].sighting(row.record)),
      rows.map(row => COLLECTIONS[row.collection].noteTime(row.record)),
      writes.map(write => write.mergedFrom),
      // Lines, because an array would have every quote escaped and unescaped.
      rows.map(row => row.json).join('\n'),
    ];
  };

  const commit = async (calls: readonly Call[]): Promise<Outcome[]> => {
    // Every process locks accounts in this order, so that none can deadlock.
    const ordered = calls.toSorted((one, other) =>
      one.caller.accountId < other.caller.accountId ? -1 : 1,
    );
    const bind: unknown[] = [];
    const placeholder = (value: unknown): string => `$${bind.push(value)}`;
    const invocations = ordered.map(
      call => `write_records(${argumentsOf(call).map(placeholder)})`,
    );
    const [row] = await sequelize.query<{ outcomes: Outcome[] }>(
      `SELECT json_build_array(${invocations}) AS outcomes`,
      { bind, type: QueryTypes.SELECT },
    );
    return calls.map(call => row?.outcomes[ordered.indexOf(call)] ?? null);
  };

  const smallPushes = new DataLoader(commit, {
    cache: false,
    batchScheduleFn: setImmediate,
    maxBatchSize: PUSHES_PER_COMMIT,
  });

  return async (caller, writes) => {
    const call = { caller, writes };
    const outcome =
      writes.length <= SMALL_PUSH_RECORDS
        ? await smallPushes.load(call)
        : (await commit([call]))[0];
    if (!outcome) {
      throw sessionEnded();
    }
    return outcome;
  };
};
