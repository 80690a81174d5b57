/** Smart display: an ad's text as a copy editor would set it. */

import { clearLine, type Part } from './clutter';
import { tidyPrices } from './prices';
import { calmLine } from './shouting';

const MOST_PASSES = 5;

/** Undoes dressed-up characters: bold and script letters, keycap digits, emoji punctuation. */
const undress = (text: string): string =>
  text.replace(
    /[\ufe0e\ufe0f]|\u20e3|\ud835[\udc00-\udfff]|[‼⁉❗❕❓]|💲/g,
    sign => PLAIN_SIGNS[sign] ?? sign.normalize('NFKC'),
  );

const PLAIN_SIGNS: Record<string, string> = {
  '\ufe0e': '',
  '\ufe0f': '',
  '\u20e3': '',
  '❗': '!',
  '❕': '!',
  '❓': '?',
  '💲': '$',
};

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
