/** The tables as Sequelize models. Migrations create them; `records` is reached by statements. */

import {
  DataTypes,
  type Model,
  type ModelStatic,
  type Sequelize,
} from 'sequelize';
import type { Account } from '../auth/accountStore';
import type { Photo } from '../media/photoStore';

type Table<Row extends object, Generated extends keyof Row> = ModelStatic<
  Model<Row, Omit<Row, Generated>> & Row
>;

interface SessionRow {
  id: string;
  accountId: string;
  tokenHash: string;
  previousHash: string | null;
  refreshedAt: Date;
}

export interface Models {
  accounts: Table<Account & { createdAt: Date }, 'id' | 'createdAt'>;
  sessions: Table<SessionRow, 'id' | 'previousHash' | 'refreshedAt'>;
  photos: Table<Photo & { bytes: number; fetchedAt: Date }, 'fetchedAt'>;
}

export const defineModels = (sequelize: Sequelize): Models => {
  const { BLOB, DATE, INTEGER, NOW, TEXT, UUID, UUIDV4 } = DataTypes;
  return {
    accounts: sequelize.define('account', {
      id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
      email: TEXT,
      passwordHash: TEXT,
      recoveryHash: TEXT,
      createdAt: { type: DATE, defaultValue: NOW },
    }),
    sessions: sequelize.define('session', {
      id: { type: UUID, primaryKey: true, defaultValue: UUIDV4 },
      accountId: UUID,
      tokenHash: TEXT,
      previousHash: TEXT,
      refreshedAt: { type: DATE, defaultValue: NOW },
    }),
    photos: sequelize.define('photo', {
      id: { type: TEXT, primaryKey: true },
      accountId: UUID,
      jpeg: BLOB,
      bytes: INTEGER,
      fetchedAt: { type: DATE, defaultValue: NOW },
    }),
  };
};
