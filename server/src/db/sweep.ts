/** Erases what nobody can reach or wants any more. Any number of processes may run it. */

import { literal, Op } from 'sequelize';
import { SESSION_IDLE_DAYS } from '../auth/accountStore';
import { PHOTO_IDLE_DAYS } from '../media/photoStore';
import type { Models } from './models';

export const daysAgo = (days: number): Date =>
  new Date(Date.now() - days * 24 * 60 * 60 * 1000);

export const sweep = async ({
  accounts,
  sessions,
  photos,
}: Models): Promise<void> => {
  await sessions.destroy({
    where: { refreshedAt: { [Op.lt]: daysAgo(SESSION_IDLE_DAYS) } },
  });
  await photos.destroy({
    where: { fetchedAt: { [Op.lt]: daysAgo(PHOTO_IDLE_DAYS) } },
  });
  // A guest outlives its session for as long as an ad shows one of its photos.
  await accounts.destroy({
    where: {
      email: null,
      createdAt: { [Op.lt]: daysAgo(1) },
      [Op.and]: ['sessions', 'photos'].map(table =>
        literal(
          `NOT EXISTS (SELECT FROM ${table} WHERE account_id = accounts.id)`,
        ),
      ),
    },
  });
};
