/** The ads that a region starts with. */

import { range } from 'es-toolkit';
import type { Notice } from '../board';
import { categories } from '../categories';
import { hasCopy } from './copyBook';
import { createDice } from './dice';
import { withHabits } from './habits';
import { pinNear, postedAtDepth, toNotice, type StockOrder } from './notice';
import { writeAd, type Writer } from './writeAd';

const ADS_PER_REPOST = 150;
const CROSS_POSTED_CATEGORIES = ['motorcycles', 'cars', 'bicycles'];
const CROSS_POST_COUNT = 9;

/** Every region of one state or province writes these from the same seed, and so shares them. */
const crossPosts = (
  { region, siteUrl, dice }: Writer,
  openedAt: number,
): Notice[] => {
  const place = { ...dice.pick(region.places), name: region.area };
  const writer = {
    dice: createDice(region.area),
    siteUrl,
    region: { ...region, places: [place] },
  };
  return range(CROSS_POST_COUNT).map(index => {
    const ad = writeAd(writer, writer.dice.deal(CROSS_POSTED_CATEGORIES));
    const depth = (index + 1) / 50 + dice.between(0, 100) / 100_000;
    const local = dice.pick(region.places);
    return {
      ...toNotice(ad, postedAtDepth(openedAt, depth), writer.dice),
      ...pinNear(local, dice),
      neighborhood: local.name,
    };
  });
};

export const generatedStock = ({
  region,
  siteUrl,
  openedAt,
}: StockOrder): Notice[] => {
  const dice = createDice(region.id);
  const writer = { dice, region, siteUrl };
  const weightedCodes = categories
    .filter(category => hasCopy(category.code))
    .filter(category => category.isOfferedIn(region))
    .flatMap(({ code, share }) => Array<string>(share).fill(code));
  const postedAtIndex = (index: number): string =>
    postedAtDepth(
      openedAt,
      (index + dice.between(0, 99) / 100) / region.adCount,
    );

  const originals = range(region.adCount).map(index => {
    const ad = writeAd(writer, dice.deal(weightedCodes));
    return withHabits(toNotice(ad, postedAtIndex(index), dice), dice);
  });
  const earlierPostings = originals.flatMap((ad, index) =>
    (index + 1) % ADS_PER_REPOST === 0
      ? {
          ...ad,
          postedAt: postedAtIndex(dice.between(index + 1, region.adCount)),
        }
      : [],
  );
  return [...originals, ...earlierPostings, ...crossPosts(writer, openedAt)];
};
