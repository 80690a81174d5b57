/** Tells a sign that says something from an ornament that looks the same. */

import { among, startsWithDigit } from '../vocabulary';
import type { Place } from './gaps';

const LONGEST_SIGN = 12;

const isWelcome = among('allowed friendly ok okay welcome');
const comesBeforeStars = among('rated rating');

/** "24*36", "80cm*40cm", a footnote, or the bullet of a list. */
const isUsefulStar = (
  gap: string,
  place: Place,
  isOnlyStar: boolean,
): boolean => {
  const { previous, next, part } = place;
  if (!previous) {
    return isOnlyStar && part === 'body' && !!next;
  }
  return (
    (startsWithDigit(next) &&
      /\d(?:[cm]m|in|ft)?$/i.test(previous) &&
      /^["'”]*( ?)\*\1$/.test(gap)) ||
    (isOnlyStar && (next ? /^\*[.,)]? $/ : /^\*[.)]?$/).test(gap))
  );
};

/** "~500 sq ft" and "5~10". */
const isAbout = (gap: string, { previous, next }: Place): boolean =>
  startsWithDigit(next) &&
  /^["'.,:]? ?\(?~\$?$/.test(gap) &&
  (gap[0] !== '~' ||
    !previous ||
    (startsWithDigit(previous) && /\d\D{0,2}$/.test(previous)));

const isRating = (gap: string, { previous }: Place): boolean =>
  comesBeforeStars(previous.toLowerCase()) && /^:? [*★☆⭐]{1,5} ?$/.test(gap);

/** A lone cross or ban says "no". A row of them is a border. */
const isRefusal = (gap: string): boolean =>
  gap.match(/[❌❎✗✘☒☐⛔]|🚫|👎/g)?.length === 1;

/** "🐶 OK", "2 🛏", "5★", "Pets: ✅", "I ❤ NY" and "SF → LA". */
const isPictureWord = (gap: string, { previous, next }: Place): boolean =>
  /🚭|🔟|🆓|🆗|^: ?[✅✓✔☑] ?$/.test(gap) ||
  ((isWelcome(next.toLowerCase()) || previous.toLowerCase() === 'no') &&
    /🐶|🐕|🐱|🐈|🐾|🚬/.test(gap)) ||
  (previous.length === 1 &&
    startsWithDigit(previous) &&
    /^(?:[★⭐]| ?(?:🛏|🛌|🛁|🛀|🚿)),? ?$/.test(gap)) ||
  (/^(?:i|we)$/i.test(previous) && /^ ?[❤♥] ?$/.test(gap)) ||
  (!!previous && !!next && gap.trim() === '→');

export const saysSomething = (
  gap: string,
  place: Place,
  isOnlyStar: boolean,
): boolean => {
  if (gap.length > LONGEST_SIGN) {
    return false;
  }
  if (isRating(gap, place)) {
    return true;
  }
  if (gap.includes('*')) {
    return isUsefulStar(gap, place, isOnlyStar);
  }
  return gap.includes('~')
    ? isAbout(gap, place)
    : /[^ -~]/.test(gap) && (isRefusal(gap) || isPictureWord(gap, place));
};
