/** Replies to ads: what is being written, what was sent, and the reader's usual wording. */

import { v4 as randomId } from 'uuid';
import { z } from 'zod';
import type { Listing } from '../../contract';
import { relayRequestSchema } from '../../contract/site';
import type { HandoffResult } from '../platform';
import { type Collection, createCollection } from '../stores/collection';
import { joining } from '../stores/joining';
import { createStoredValue, type StoredValue } from '../stores/storedValue';
import type { Core, Feature } from './core';

export const letterSchema = relayRequestSchema.omit({ requestId: true });
export type Letter = z.infer<typeof letterSchema>;

const unsentSchema = z.object({
  requestId: z.string(),
  fromName: z.string(),
  fromEmail: z.string(),
  message: z.string(),
});

const habitsSchema = z.object({
  fromName: z.string().default(''),
  fromEmail: z.string().default(''),
  usualMessage: z.string().default(''),
});

export interface Replies extends Feature {
  habits: StoredValue<z.infer<typeof habitsSchema>>;
  /** When each ad was last replied to. */
  sentAt: Collection<string>;
  unsent(listingId: string): Letter | undefined;
  keepUnsent(listingId: string, letter: Letter): void;
  relay(listingId: string, letter: Letter): Promise<void>;
  mail(
    listing: Listing,
    to: string | null,
    message: string,
  ): Promise<HandoffResult>;
}

export const createReplies = ({
  disk,
  site,
  device,
}: Pick<Core, 'disk' | 'site' | 'device'>): Replies => {
  const unsent = createCollection(disk, 'unsent-replies', unsentSchema);
  const sentAt = createCollection(disk, 'replied', z.string());
  const habits = createStoredValue(disk, 'reply-habits', habitsSchema);

  const send = async (listingId: string, letter: Letter): Promise<void> => {
    // The id changes only with the words, so sending again after a lost answer relays once.
    const requestId = unsent.get(listingId)?.requestId ?? randomId();
    unsent.put(listingId, { ...letter, requestId });
    await site.relay(listingId, { ...letter, requestId });
    unsent.remove(listingId);
    sentAt.put(listingId, new Date().toISOString());
    habits.update({ fromName: letter.fromName, fromEmail: letter.fromEmail });
  };

  return {
    habits,
    sentAt,
    load: async () => {
      await Promise.all([unsent.load(), sentAt.load(), habits.load()]);
    },
    unsent: unsent.get,
    keepUnsent: (listingId, letter) =>
      letter.message === ''
        ? unsent.remove(listingId)
        : unsent.put(listingId, { ...letter, requestId: randomId() }),

    relay: joining(send),

    // The mail app does not say whether it sent, so the words are kept.
    mail: async (listing, to, message) => {
      const result = await device.otherApps.mail({
        to,
        subject: listing.title.replace(/\s+/g, ' '),
        body: `${message}\n\n${listing.url}`,
      });
      if (result === 'handed-over') {
        sentAt.put(listing.id, new Date().toISOString());
      }
      return result;
    },
  };
};
