/** Cuts a line into its words and the gaps between them. */

import { LETTER } from '../vocabulary';

// Every repeat that can fail is bounded, which keeps the time linear.
const PATH = `[!#-)+-;=?-~À-\\u1fff]*[${LETTER}\\d/=_-]`;
const WEB_ADDRESS = `(?:[Hh]ttps?://|HTTPS?://|[Ww]{3}\\.)${PATH}`;
const MAILBOX = '@[\\w-]{1,63}(?:\\.[A-Za-z\\d-]+)+';
const DOMAIN = `\\b\\.(?:com|net|org|edu|gov|info|io|ca|ly|COM|NET|ORG|EDU|GOV)\\b(?:/${PATH})?`;
export const LINK = `${WEB_ADDRESS}|\\b[A-Za-z\\d][\\w.+%-]{0,63}(?:${MAILBOX}|${DOMAIN})`;

const INITIALS = '[A-Z](?:\\.[A-Z]\\b)+|[A-Z]{1,2}&[A-Z]{1,2}\\b';
const SPELLED_PHONE = '8(?:00|88|77|66|55|44|33)-[A-Z\\d-]{7,9}\\b';
const DOLLAR = '(?:AU?|CA?|EC|HK|MX|N[TZ]|R|US)\\$(?=\\d)';
const WORD = new RegExp(
  `(${LINK}|${SPELLED_PHONE}|${INITIALS}|${DOLLAR}|[${LETTER}\\d]+(?:['’][${LETTER}]+)*)`,
);

export interface Pieces {
  /** A link, an e-mail address, "800-CAR-WASH", "U.S" and "CA$" each count as one word. */
  words: string[];
  /** `gaps[i]` comes before `words[i]`, and one more ends the line. */
  gaps: string[];
}

export const cutLine = (line: string): Pieces => {
  const pieces: Pieces = { words: [], gaps: [] };
  line
    .split(WORD)
    .forEach((piece, at) => (at % 2 ? pieces.words : pieces.gaps).push(piece));
  return pieces;
};

export const joinLine = ({ words, gaps }: Pieces): string =>
  gaps.reduce((line, gap, at) => line + gap + (words[at] ?? ''), '');
