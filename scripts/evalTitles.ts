/** Runs smart display over a file of ads: `eval:titles -- FILE [--each]`. */

import { parseArgs } from 'node:util';
import { z } from 'zod';
import { currencySchema } from '../contract/fields';
import { formatCount } from '../src/rules/money';
import { tidyBody, tidyTitle } from '../src/rules/smartDisplay';
import { readJsonLines } from './readJsonLines';

const adSchema = z.object({
  title: z.string(),
  body: z.string().nullish(),
  currency: currencySchema.default('USD'),
});
type Ad = z.infer<typeof adSchema>;

/** The numbers of a text, without the grouping and empty cents that a price may gain or lose. */
const numbersOf = (text: string): string =>
  text.normalize('NFKC').replace(/\.00(?!\d)|\D/g, '');

const summarize = (
  ads: Ad[],
  part: 'title' | 'body',
  tidy: typeof tidyTitle,
): string => {
  const results = ads.flatMap(({ [part]: typed, currency }) =>
    typed ? [{ typed, currency, tidied: tidy(typed, currency) }] : [],
  );
  const count = (test: (result: (typeof results)[number]) => boolean): string =>
    formatCount(results.filter(test).length);
  return [
    `${part}: ${formatCount(results.length)} read`,
    `${count(({ typed, tidied }) => typed !== tidied)} changed`,
    `${count(
      ({ typed, tidied }) => numbersOf(typed) !== numbersOf(tidied),
    )} with a digit changed`,
    `${count(
      ({ tidied, currency }) => tidy(tidied, currency) !== tidied,
    )} changed by a second run`,
  ].join(', ');
};

const evaluate = (): string[] => {
  const { values, positionals } = parseArgs({
    options: { each: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [file] = positionals;
  if (!file) {
    throw new Error('Usage: npm run -s eval:titles -- FILE [--each]');
  }
  const ads = readJsonLines(file, adSchema);
  if (values.each) {
    return ads.map(ad => JSON.stringify(tidyTitle(ad.title, ad.currency)));
  }
  const changes = ads.flatMap(({ title, currency }) => {
    const tidied = tidyTitle(title, currency);
    return tidied === title ? [] : [`- ${title}\n+ ${tidied}\n`];
  });
  return [
    ...changes,
    summarize(ads, 'title', tidyTitle),
    summarize(ads, 'body', tidyBody),
  ];
};

try {
  evaluate().forEach(line => console.log(line));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
