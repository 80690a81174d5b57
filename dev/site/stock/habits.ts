/** What real posters do to a tidy ad: shout, decorate and leave things out. */

import { MAX_TITLE_LENGTH } from '../../../contract/site';
import type { Notice } from '../board';
import type { Dice } from './dice';

const CLUTTERS: ((title: string) => string)[] = [
  title => title.toUpperCase(),
  title => title.toUpperCase().replaceAll(', ', ' - '),
  title => `${title.toUpperCase()}!!!`,
  title => `${title}!!!!`,
  title => `***${title.toUpperCase().replaceAll(', ', '***')}***`,
  title => `🔥🔥 ${title.toUpperCase()} 🔥🔥`,
  title => `⭐⭐⭐ ${title} ⭐⭐⭐`,
  title => `~~ ${title} ~~`,
  title => `${title}, DON'T MISS OUT!!`,
  title => `LOOK!!! ${title}`,
];

export const withHabits = (tidy: Notice, dice: Dice): Notice => {
  const ad = { ...tidy };
  if (dice.chance(0.2)) {
    const cluttered = dice.deal(CLUTTERS)(ad.title);
    ad.title =
      cluttered.length > MAX_TITLE_LENGTH ? ad.title.toUpperCase() : cluttered;
    if (dice.chance(0.35)) {
      ad.body = ad.body.toUpperCase().replace(/\.$/gm, '!!!');
    }
  }
  if (ad.price && dice.chance(0.03)) {
    ad.price = null;
  }
  if (dice.chance(0.12)) {
    ad.imageUrls = [];
  }
  if (dice.chance(0.06)) {
    ad.lat = null;
    ad.lon = null;
  }
  if (dice.chance(0.04)) {
    ad.neighborhood = null;
  }
  return ad;
};
