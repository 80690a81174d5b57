/** The ads that a region starts with. */

import { memoize, range, sumBy } from 'es-toolkit';
import type { StockAd } from '../board';
import { categories } from '../categories';
import type { SiteRegion } from '../regions';
import { createDice, type Dice } from './dice';
import { withHabits } from './habits';
import { ageAtDepth, toNotice } from './notice';
import { writeAd, type WrittenAd } from './writeAd';

const ADS_PER_REPOST = 150;
const CROSS_POSTED_CATEGORIES = ['motorcycles', 'cars', 'bicycles'];
const CROSS_POST_COUNT = 9;
const MOST_TEXT_IN_COMMON = 0.4;

/** Chance sometimes writes much the same ad twice, and the app would take it for a repost. */
const withoutLookalikes = (ads: WrittenAd[]): WrittenAd[] => {
  const bodiesByTitle = new Map<string, string[]>();
  return ads.filter(({ title, body }) => {
    const earlier = bodiesByTitle.get(title) ?? [];
    const sentences = body.split(/\.\s+/);
    const lengthAlsoIn = (other: string): number =>
      sumBy(sentences, each => (other.includes(each) ? each.length : 0));
    bodiesByTitle.set(title, [...earlier, body]);
    return earlier.every(
      other => lengthAlsoIn(other) < body.length * MOST_TEXT_IN_COMMON,
    );
  });
};

/** Every region of one state or province writes these from the same seed, and so shares them. */
const crossPosts = (region: SiteRegion, dice: Dice): StockAd[] => {
  const sharedDice = createDice(region.area);
  const anywhere = { ...region, places: [{ ...region, name: 'town' }] };
  return range(CROSS_POST_COUNT).map(index => {
    const ad = writeAd(
      sharedDice.deal(CROSS_POSTED_CATEGORIES),
      anywhere,
      sharedDice,
    );
    return {
      ...toNotice({ ...ad, place: dice.pick(region.places) }, sharedDice),
      ageMs: ageAtDepth((index + 1) / 50 + dice.between(0, 100) / 100_000),
    };
  });
};

/** Written once a process, since every browser test starts a site of its own. */
export const generatedStock = memoize((region: SiteRegion): StockAd[] => {
  const dice = createDice(region.id);
  const weightedCodes = categories
    .filter(category => category.isOfferedIn(region))
    .flatMap(({ code, share }) => Array<string>(share).fill(code));
  const ageAt = (index: number): number =>
    ageAtDepth((index + dice.between(0, 99) / 100) / region.adCount);

  const written = range(region.adCount).map(() =>
    writeAd(dice.deal(weightedCodes), region, dice),
  );
  const originals = withoutLookalikes(written).map((ad, index) => ({
    ageMs: ageAt(index),
    ...withHabits(toNotice(ad, dice), dice),
  }));
  const earlierPostings = originals.flatMap((ad, index) =>
    (index + 1) % ADS_PER_REPOST === 0
      ? { ...ad, ageMs: ageAt(dice.between(index + 1, region.adCount)) }
      : [],
  );
  return [...originals, ...earlierPostings, ...crossPosts(region, dice)];
});
