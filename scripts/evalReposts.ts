/** Scores the repost rule on a file of ads: `eval:reposts -- FILE`. */

import { z } from 'zod';
import { type Listing, listingSchema } from '../contract/listing';
import { formatCount } from '../src/rules/money';
import { createTwinIndex, isSameItem } from '../src/rules/reposts';
import { readJsonLines } from './readJsonLines';

const adSchema = z.object({
  title: z.string(),
  body: z.string().nullish(),
  price: z.number().nullish(),
  attributes: listingSchema.shape.attributes.nullish(),
});

const toListing = (ad: z.infer<typeof adSchema>, at: number): Listing => ({
  id: String(at + 1),
  title: ad.title,
  body: ad.body ?? '',
  price: ad.price ?? null,
  attributes: ad.attributes ?? [],
  regionId: 'region',
  categoryCode: 'category',
  currency: 'USD',
  imageUrls: [],
  lat: null,
  lon: null,
  neighborhood: null,
  postedAt: new Date(0).toISOString(),
  updatedAt: new Date(0).toISOString(),
  url: 'https://example.com',
  removed: false,
});

/** `turn` varies an edit from ad to ad, the same way on every run. */
type Edit = (ad: Listing, turn: number) => Listing;

const SENTENCES = [
  'Still available.',
  'Need it gone by Sunday, so make me an offer.',
  'The last buyer never showed up.',
  'Text after 5pm, no trades please.',
];
const WITH_NUMBERS =
  'We leave in 10 days and 2 buyers fell through, so first come, first served.';
const sentenceFor = (turn: number): string =>
  SENTENCES[turn % SENTENCES.length] ?? '';

const rewrite = (ad: Listing, change: (text: string) => string): Listing => ({
  ...ad,
  title: change(ad.title),
  body: change(ad.body),
});

const changeCase: Edit = (ad, turn) =>
  rewrite(ad, text => (turn % 2 ? text.toUpperCase() : text.toLowerCase()));

const addEmoji: Edit = ad => rewrite(ad, text => `🔥🔥 ${text} ⭐️!!!`);

const cutPrice: Edit = ad => {
  const price = ad.price && Math.floor(ad.price * 0.9);
  const reprice = (text: string): string =>
    text.replace(/\b\d+(?:,\d{3})*\b/g, number =>
      Number(number.replaceAll(',', '')) === ad.price ? String(price) : number,
    );
  return { ...rewrite(ad, reprice), price };
};

const addSentence: Edit = (ad, turn) => ({
  ...ad,
  body:
    turn % 3
      ? `${ad.body}\n${sentenceFor(turn)}`
      : `${sentenceFor(turn)}\n${ad.body}`,
});

/** A body of one sentence gains a second, since replacing it would leave only title and price. */
const editSentences =
  (change: (sentences: string[], at: number, turn: number) => string[]): Edit =>
  (ad, turn) => {
    const sentences = ad.body
      .split(/(?<=[.!?])\s+|\n+/)
      .filter(part => /\w/.test(part));
    const at = turn % sentences.length;
    return sentences.length > 1
      ? { ...ad, body: change(sentences, at, turn).join('\n') }
      : addSentence(ad, turn);
  };

const changeSentence = editSentences((all, at, turn) =>
  all.with(at, sentenceFor(turn)),
);

const EDITS: Record<string, Edit> = {
  'no edit': ad => ad,
  case: changeCase,
  emoji: addEmoji,
  price: cutPrice,
  'REDUCED in the title': ad => ({ ...ad, title: `REDUCED ${ad.title}` }),
  'an added sentence': addSentence,
  'a changed sentence': changeSentence,
  'a long new sentence with numbers': editSentences((all, at) =>
    all.with(at, WITH_NUMBERS),
  ),
  'reordered sentences': editSentences(all => all.toReversed()),
  'sentence, price, case and emoji': (ad, turn) =>
    [changeSentence, cutPrice, changeCase, addEmoji].reduce(
      (edited, edit) => edit(edited, turn),
      ad,
    ),
};

const PHONE = /\d{3}-\d{3}-\d{4}/g;

const BOILERPLATE =
  'Family owned since 1987. Everything we offer is inspected, and we work with all kinds of credit. Walk in any day of the week or book a visit online, and ask about our price promise. Taxes and fees are extra, and all terms may change without notice.';

/** Each makes two ads for different things, from one ad and another's body. */
const LOOKALIKES: Record<
  string,
  (ad: Listing, body: string) => [Listing, Listing]
> = {
  'one title and price over two bodies': (ad, body) => [ad, { ...ad, body }],
  'the same, with one boilerplate': (ad, body) => [
    { ...ad, body: `${ad.body}\n${BOILERPLATE}` },
    { ...ad, body: `${body}\n${BOILERPLATE}` },
  ],
  'two trims in one template': ad => [
    { ...ad, body: `${ad.title}\n${BOILERPLATE}` },
    {
      ...ad,
      title: `${ad.title} Signature`,
      body: `${ad.title} Signature\n${BOILERPLATE}`,
    },
  ],
};

const share = (some: unknown[], all: unknown[]): string =>
  `${formatCount(some.length)} of ${formatCount(all.length)} (${(
    (100 * some.length) /
    (all.length || 1)
  ).toFixed(1)}%)`;

const quote = ({ id, title, price, body }: Listing): string =>
  `  ad ${id}: ${JSON.stringify({ title, price, body })}`;

const evaluate = (file: string): string[] => {
  const ads = readJsonLines(file, adSchema).map(toListing);
  const index = createTwinIndex<Listing>();
  const pairs = ads.flatMap(ad => {
    index.add(ad, ad);
    return index.twinsOf(ad).map(twin => `${quote(twin)}\n${quote(ad)}\n`);
  });
  const withBody = ads.filter(ad => ad.body.trim());
  const scores = Object.entries(EDITS).map(([name, edit]) => {
    const found = withBody.filter((ad, turn) =>
      index.twinsOf({ ...edit(ad, turn), id: 'repost' }).includes(ad),
    );
    return `  ${name}: ${share(found, withBody)}`;
  });
  const mistakes = Object.entries(LOOKALIKES).map(([name, pairUp]) => {
    const confused = withBody.filter((ad, at) => {
      const body =
        withBody.at(at - 1)?.body.replace(PHONE, '202-555-0199') ?? '';
      return withBody.length > 1 && isSameItem(...pairUp(ad, body));
    });
    return `  ${name}: ${share(confused, withBody)}`;
  });
  return [
    'Reposts found, of ads with a body, after',
    ...scores,
    'Different things wrongly matched, given',
    ...mistakes,
    `Pairs matched among the ${formatCount(ads.length)} originals: ${
      pairs.length
    }`,
    ...pairs,
  ];
};

try {
  const [file] = process.argv.slice(2);
  if (!file) {
    throw new Error('Usage: npm run -s eval:reposts -- FILE');
  }
  console.log(evaluate(file).join('\n'));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
