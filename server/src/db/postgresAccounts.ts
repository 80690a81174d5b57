/** Accounts and sessions in PostgreSQL. */

import {
  Op,
  UniqueConstraintError,
  type Sequelize,
  type WhereOptions,
} from 'sequelize';
import type { Account, AccountStore } from '../auth/accountStore';
import type { Models } from './models';

const holding = (hash: string): WhereOptions => ({
  [Op.or]: [{ tokenHash: hash }, { previousHash: hash }],
});

export const createPostgresAccounts = (
  sequelize: Sequelize,
  { accounts, sessions }: Models,
): AccountStore => {
  const findById = (id: string): Promise<Account | null> =>
    accounts.findByPk(id, { raw: true });

  return {
    create: async fields => {
      try {
        return (await accounts.create(fields)).get();
      } catch (error) {
        if (error instanceof UniqueConstraintError) {
          return null;
        }
        throw error;
      }
    },

    findByEmail: email => accounts.findOne({ where: { email }, raw: true }),

    findBySession: async sessionId => {
      const session = await sessions.findByPk(sessionId);
      return session && findById(session.accountId);
    },

    replaceSecrets: ({ id, passwordHash, recoveryHash }, secrets, keptId) =>
      sequelize.transaction(async transaction => {
        const [changed] = await accounts.update(secrets, {
          where: { id, passwordHash, recoveryHash },
          transaction,
        });
        if (changed && secrets.passwordHash) {
          await sessions.destroy({
            where: {
              accountId: id,
              ...(keptId && { id: { [Op.ne]: keptId } }),
            },
            transaction,
          });
        }
        return changed > 0;
      }),

    remove: async id => {
      await accounts.destroy({ where: { id } });
    },

    openSession: (account, tokenHash) =>
      sequelize.transaction(async transaction => {
        // The lock keeps a sign-in with the old password from slipping past a change of it.
        const unchanged = await accounts.findOne({
          where: { id: account.id, passwordHash: account.passwordHash },
          lock: transaction.LOCK.SHARE,
          transaction,
        });
        if (!unchanged) {
          return null;
        }
        const session = await sessions.create(
          { accountId: account.id, tokenHash },
          { transaction },
        );
        return { sessionId: session.id, account };
      }),

    rotateSession: async (usedHash, nextHash) => {
      const [, [session]] = await sessions.update(
        {
          previousHash: usedHash,
          tokenHash: nextHash,
          refreshedAt: new Date(),
        },
        { where: holding(usedHash), returning: true },
      );
      const account = session && (await findById(session.accountId));
      return account ? { sessionId: session.id, account } : null;
    },

    closeSession: async tokenHash => {
      await sessions.destroy({ where: holding(tokenHash) });
    },
  };
};
