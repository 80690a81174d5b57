/** Smart display: an ad's text as a copy editor would set it. */

import { clearLine } from './clutter';
import type { Part } from './gaps';
import { tidyPrices } from './prices';
import { calmLine } from './shouting';

const MOST_PASSES = 8;

// Emoji style marks, keycaps, bold and script letters, and emoji that are punctuation.
const DRESSED_UP =
  /\ufe0e|\ufe0f|\u20e3|\ud835[\udc00-\udfff]|[‼⁉❗❕❓]|💲|\bL@@K\b/g;
const UNDRESSED: Record<string, string> = {
  '\ufe0e': '',
  '\ufe0f': '',
  '\u20e3': '',
  '❗': '!',
  '❕': '!',
  '❓': '?',
  '💲': '$',
  'L@@K': 'LOOK',
};

const undress = (text: string): string =>
  text.replace(DRESSED_UP, sign => UNDRESSED[sign] ?? sign.normalize('NFKC'));

const tidyLine = (typed: string, currency: string, part: Part): string => {
  let line = typed;
  // Clearing one ornament can bring two marks together, so go on until nothing moves.
  for (let pass = 0, before; line !== before && pass < MOST_PASSES; pass += 1) {
    before = line;
    line = tidyPrices(clearLine(line, part), currency);
  }
  return calmLine(line);
};

/** A title of nothing but ornaments stays as typed, since an ad needs a headline. */
export const tidyTitle = (text: string, currency: string): string =>
  tidyLine(undress(text).trim(), currency, 'title') || text;

export const tidyBody = (text: string, currency: string): string =>
  undress(text)
    .replace(/.+/g, line => tidyLine(line, currency, 'body'))
    .replace(/(?:\r?\n){3,}/g, '\n\n')
    .trim();
