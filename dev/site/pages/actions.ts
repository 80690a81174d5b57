/** What the control page's buttons do. */

import { z } from 'zod';
import { myAdSchema } from '../../../contract/site';
import type { SiteControls } from '../controls';

export const MAX_DELAY_MS = 120_000;

const id = z.string();
const title = z.string().trim();
const price = z.union([
  z.literal('').transform(() => null),
  z.coerce.number().nonnegative(),
]);

const formSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('add'), categoryCode: id, title, price }),
  z.object({ action: z.literal('change'), id, title: title.min(1), price }),
  z.object({ action: z.literal(['renew', 'remove', 'restore']), id }),
  z.object({
    action: z.literal('delay'),
    ms: z.coerce.number().min(0).max(MAX_DELAY_MS),
  }),
  z.object({ action: z.literal(['down', 'up']) }),
  z.object({ action: z.literal('expire'), email: z.string() }),
  z.object({ action: z.literal('state'), id, state: myAdSchema.shape.state }),
]);
export type Action = z.infer<typeof formSchema>['action'];

export interface Outcome {
  done: string;
  /** The ad that the page offers to restore. */
  removedId?: string;
}

export const perform = (
  controls: SiteControls,
  regionId: string,
  fields: unknown,
): Outcome => {
  const form = formSchema.parse(fields);
  switch (form.action) {
    case 'add': {
      const ad = controls.addAd({
        regionId,
        categoryCode: form.categoryCode,
        title: form.title || undefined,
        price: form.price ?? undefined,
      });
      return { done: `Added “${ad.title}”.` };
    }
    case 'change':
      controls.changeAd(form.id, { title: form.title, price: form.price });
      return { done: `Saved “${form.title}”.` };
    case 'renew':
      return { done: `Renewed “${controls.renewAd(form.id).title}”.` };
    case 'remove':
      return {
        done: `Removed “${controls.removeAd(form.id).title}”.`,
        removedId: form.id,
      };
    case 'restore':
      return { done: `Restored “${controls.restoreAd(form.id).title}”.` };
    case 'delay':
      controls.setDelay(form.ms);
      return { done: `Every answer now waits ${form.ms} ms.` };
    case 'down':
    case 'up':
      controls.setRegionDown(regionId, form.action === 'down');
      return { done: `The region is ${form.action}.` };
    case 'expire':
      controls.expireSessions(form.email);
      return { done: `${form.email} must log in again.` };
    case 'state':
      return {
        done: `“${controls.setAdState(form.id, form.state).title}” is ${
          form.state
        }.`,
      };
  }
};
