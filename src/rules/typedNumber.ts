/** Numbers as people type them: "$1,200", "1 200 €", "2k". */

import { z } from 'zod';

const MAX_TYPED_LENGTH = 32;
const MAX_VALUE = 1e12;

const MONEY =
  '(?:us|ca|au?|r|mx)?\\p{Sc}|usd|eur|gbp|cad|aud|brl|mxn|jpy|dollars?';
const CURRENCY = new RegExp(`^(?:${MONEY})|(?:${MONEY})$`, 'gu');
const UNIT = /(?:cc|km|mi|miles|sqft|ft2|cm)$/;
const PLAIN = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.\d{0,2})?$/;
/** Points between thousands or a comma before cents, where no other reading fits. */
const CONTINENTAL =
  /^(?:[1-9]\d{0,2}(?:\.\d{3}){2,}|(?:[1-9]\d{0,2}(?:\.\d{3})+),\d{2})$/;
const AMBIGUOUS = /^\d+[.,][\d.,]+$/;

type Reading = { value: number | null } | { problem: string };

export const readTypedNumber = (typed: string): Reading => {
  const shown = typed.trim();
  if (shown === '') {
    return { value: null };
  }
  if (shown.length > MAX_TYPED_LENGTH) {
    return { problem: 'That is too long for a number' };
  }
  const bare = shown
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)[\s'’](?=\d)/g, '$1,')
    .replace(/\s/g, '')
    .replace(CURRENCY, '')
    .replace(UNIT, '');
  if (/^[-−]/.test(bare)) {
    return { problem: 'Enter a number that is not negative' };
  }

  const scale = bare.endsWith('k') ? 1000 : 1;
  const figures = bare.replace(/k$/, '');
  const plain = CONTINENTAL.test(figures)
    ? figures.replace(/\./g, '').replace(',', '.')
    : figures;
  if (/\d/.test(plain) && PLAIN.test(plain)) {
    const value =
      Math.round(Number(plain.replace(/,/g, '')) * scale * 100) / 100;
    return value < MAX_VALUE
      ? { value }
      : { problem: 'That number is too large' };
  }
  return {
    problem: AMBIGUOUS.test(figures)
      ? `“${shown}” can be read in two ways. Leave out the separators, as in 1200`
      : `“${shown}” is not a number. Enter one like 1200`,
  };
};

/** A form field that holds a number, or null when left empty. */
export const typedNumberSchema = z.string().transform((typed, context) => {
  const reading = readTypedNumber(typed);
  if ('problem' in reading) {
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  }
  return reading.value;
});
