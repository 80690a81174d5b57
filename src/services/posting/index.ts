/** Everything that a seller does: accounts, drafts, photos, posting and My Ads. */

import { createDraftShelf } from '../../stores/selling/drafts';
import {
  createLoginPrompts,
  type LoginPrompts,
} from '../../stores/selling/loginPrompts';
import type { Core, Feature } from '../core';
import { createSiteAccounts, type SiteAccounts } from './accounts';
import { createDrafting, type Drafting } from './drafting';
import { createDraftPhotos, type DraftPhotos } from './draftPhotos';
import { createHosting } from './hosting';
import { createMyAds, type MyAds } from './myAds';
import { settleDrafts } from './settling';
import { createSubmit, type Submit } from './submission';
import { createUploads, type Uploads } from './uploads';

export interface Selling extends Feature {
  accounts: SiteAccounts;
  logins: LoginPrompts;
  drafts: Drafting;
  photos: DraftPhotos;
  uploads: Uploads;
  myAds: MyAds;
  submit: Submit;
}

export const createSelling = (core: Core): Selling => {
  const logins = createLoginPrompts();
  const accounts = createSiteAccounts(core, logins);
  const myAds = createMyAds(core, accounts);
  const drafts = createDraftShelf(core.disk);
  const hosting = createHosting(core, drafts);
  const uploads = createUploads(core, drafts, hosting);
  const photos = createDraftPhotos(core, { drafts, hosting, uploads });
  const drafting = createDrafting(core, { accounts, drafts, photos, uploads });

  return {
    accounts: {
      ...accounts,
      remove: id => accounts.remove(id).then(() => myAds.forget(id)),
    },
    logins,
    drafts: drafting,
    photos,
    uploads,
    myAds,
    submit: createSubmit(core, { drafts, drafting, hosting, myAds, photos }),

    load: async () => {
      await Promise.all(
        [accounts, myAds, drafting, hosting].map(part => part.load()),
      );
    },

    start: () => {
      const stops = [
        myAds.store.subscribe(({ records }) =>
          settleDrafts(records, drafts, drafting),
        ),
        core.connectivity.subscribe(({ online }) => {
          if (online) {
            drafting.openIds.forEach(id => uploads.sendAll(id));
            hosting.sweep();
          }
        }),
      ];
      return () => stops.forEach(stop => stop());
    },

    onForeground: () => photos.release([]),
  };
};
