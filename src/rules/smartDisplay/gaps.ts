/** Mends the gap between two words once its ornaments are gone. */

import { among, startsWithDigit } from '../vocabulary';
import { isYear } from './wordKinds';

export type Part = 'title' | 'body';

export interface Place {
  /** The words on either side as typed, empty at an end of the line. */
  previous: string;
  next: string;
  followsFirstWord: boolean;
  part: Part;
}

/** Stands for a cleared ornament until its gap is mended. */
export const BREAK = '*';

const leadsOn = among(
  "a an and are at for from is it's its my of or our the this to very with your",
);
const followsOn = among('and at but by for from into near of or per to with');
const isPraise = among(
  'amazing beautiful big charming cozy cute gorgeous great huge large new nice rare spacious stunning vintage',
);

const OPENING = /(?:[(["“'‘¡¿$€£#][ *]?){0,3}(?:(?<=[ *])[.+-])?$/;
const bare = (marks: string): string => marks.replace(/[ *]/g, '');

const needsComma = ({ previous, next, followsFirstWord }: Place): boolean =>
  !leadsOn(previous.toLowerCase()) &&
  !followsOn(next.toLowerCase()) &&
  !(followsFirstWord && (isYear(previous) || isPraise(previous.toLowerCase())));

/** Rebuilds a gap from what closes the word before, what divides, and what opens the word after. */
export const closeBreak = (broken: string, place: Place): string => {
  const { previous, next, part } = place;
  const gap = broken.replace(/[\s*]+/g, run =>
    run.includes(BREAK) ? BREAK : ' ',
  );
  if (gap === BREAK) {
    // The usual case, where nothing but ornament was there.
    return previous && next && (needsComma(place) ? ', ' : ' ');
  }
  const [, closing = '', rest = ''] =
    /^([^ *([“#-]*(?=[ *])|)(.*)$/.exec(gap) ?? [];
  const lead = next ? OPENING.exec(rest)?.[0] ?? '' : '';
  // A point or a sign belongs to the next word only where that is a number: ".5", "-20".
  const opening = startsWithDigit(next) ? lead : lead.replace(/[.+-]$/, '');
  const marks = bare(rest.slice(0, rest.length - opening.length));
  const [, stop = '', divider = ''] =
    /^([)\]”".,;:!?…]*)(.*)/.exec(marks) ?? [];
  const start = (divider && `${divider} `) + bare(opening);
  if (!previous) {
    return part === 'body' && next
      ? closing.replace(/^[.,;:!?]+/, '') + start
      : bare(opening);
  }
  const end = closing + stop;
  if (!next) {
    return end;
  }
  const isDivided = !!divider || start[0] === '(' || /[.,;:!?…/&]$/.test(end);
  return `${end}${!isDivided && needsComma(place) ? ',' : ''} ${start}`;
};

/** Puts the space after a stop and not before it, and takes stray marks off the ends of a line. */
export const mendSpacing = (
  gap: string,
  { previous, next, part }: Place,
): string => {
  const spaced = gap.replace(/\s+/g, ' ');
  if (!previous) {
    const isSigned =
      part === 'body' || (startsWithDigit(next) && !spaced.endsWith(' '));
    return spaced.replace(isSigned ? /^[!?, ]+/ : /^[!?,|>=_ -]+/, '');
  }
  if (!next) {
    return spaced.replace(/ (?=[!?.])| ?[,|<=_]? ?$| - ?$/g, '');
  }
  if (
    spaced === ',' &&
    startsWithDigit(previous.slice(-1)) &&
    startsWithDigit(next)
  ) {
    return spaced;
  }
  return spaced
    .replace(/^ (?=[,!?])/, '')
    .replace(/^: - $/, ': ')
    .replace(/ ?([,!?]|\.(?= )) ?(?![ )\]"”'’.,/-])/, '$1 ')
    .replace(/ ?\| ?/, ' | ');
};
