/** Photos in PostgreSQL. */

import type { Sequelize } from 'sequelize';
import type { PhotoStore } from '../media/photoStore';
import { sessionEnded } from '../refusal';
import type { Models } from './models';
import { daysAgo } from './sweep';

export const createPostgresPhotos = (
  sequelize: Sequelize,
  { accounts, photos }: Models,
): PhotoStore => ({
  add: (photo, quotaBytes) =>
    sequelize.transaction(async transaction => {
      const { accountId } = photo;
      // Uploads of one account take turns, so that together they cannot pass the quota.
      const owner = await accounts.findByPk(accountId, {
        lock: transaction.LOCK.NO_KEY_UPDATE,
        transaction,
      });
      if (!owner) {
        throw sessionEnded();
      }
      const bytes = photo.jpeg.length;
      const used = await photos.sum('bytes', {
        where: { accountId },
        transaction,
      });
      if (Number(used) + bytes > quotaBytes) {
        return false;
      }
      await photos.create(
        { ...photo, bytes },
        { transaction, returning: false },
      );
      return true;
    }),

  read: async id => {
    const photo = await photos.findByPk(id);
    if (photo && photo.fetchedAt < daysAgo(1)) {
      await photo.update({ fetchedAt: new Date() });
    }
    return photo?.jpeg ?? null;
  },

  remove: async (id, accountId) =>
    (await photos.destroy({ where: { id, accountId } })) > 0,
});
