/** Clears emoji and repeated punctuation from a line, and keeps the breaks that they made. */

import { among, startsWithDigit } from '../vocabulary';
import { BREAK, closeBreak, mendSpacing, type Part, type Place } from './gaps';
import { cutLine, joinLine } from './pieces';
import { saysSomething } from './signs';
import { isYear } from './wordKinds';

// Arrows, shapes, dingbats and emoji, less those that are digits or signs: ⌀ ♀ ♂ ♭ ♯ ♿ ❶.
const PICTURE =
  '[\\u2190-\\u21ff\\u2301-\\u23ff\\u2500-\\u263f\\u2643-\\u266c\\u2670-\\u267e\\u2680-\\u2775\\u2794-\\u27ff\\u2900-\\u297f\\u2b00-\\u2bff\\u3030\\ue000-\\uf8ff]|[\\ud83c-\\ud83e\\udb40][\\udc00-\\udfff]';
const ORNAMENT = new RegExp(
  `[=^_|<>]?(?:(?:${PICTURE})(?:\\u200d[♀♂]?)?|[*~])[=^_|<>]*|[=^_|<>]{2,}|[([{]{3,}|[)\\]}]{3,}|([#@$+•·/\\\\])\\1+`,
  'g',
);
const REPEAT = /[!?](?: ?[!?])*\.*|\.{2,}|[-–—](?: ?[-–—])+>*|([,;:%&¡¿])\1+/g;
const STARRED_WORD = /(?<![^ (])\*([^\s*]{1,40})\*(?![^ .,!)])/g;

// Most lines fail these two quick tests and are never cut into pieces.
const MAY_BE_CLUTTERED = new RegExp(
  `${PICTURE}|[*~]|([!#-/:-@[-_{-}¡¿–—•·])\\1|[!?] ?[!?.]|- -|[=<>]{2}`,
);
const MAY_BE_ILL_SPACED =
  /\s[\s,!?]|\s\.(?!\S)|[,!?|][^\s\d]|\D,\d|[^ ]\||^[!,|>=_-]|[,|<=_-]$/;

const PLAIN_GAPS = new Set([
  ' ',
  '-',
  '/',
  '.',
  ', ',
  '. ',
  '! ',
  ' - ',
  ' & ',
  ' $',
]);

const comesBeforeMoney = among(
  'big earn extra for good great make more of save some top',
);

const collapseRepeat = (
  run: string,
  gap: string,
  { previous, next, part }: Place,
): string => {
  const mark = run.charAt(0);
  const isInNumber =
    run === gap && startsWithDigit(previous.slice(-1)) && startsWithDigit(next);
  if (mark === '.') {
    if (run.length === 3 || isInNumber) {
      return run.slice(0, 3);
    }
    const endsSentence = !next || (gap.endsWith('. ') && /^[A-Z]/.test(next));
    return part === 'body' && previous && endsSentence ? '.' : BREAK;
  }
  if ('-–—'.includes(mark)) {
    const dash = previous && next ? ' - ' : BREAK;
    return isInNumber ? '-' : dash;
  }
  return run.includes('?') ? '?' : mark;
};

const clearOrnament = (
  run: string,
  gap: string,
  { previous, next }: Place,
): string => {
  if (run[0] === '+' && previous && gap.startsWith(run)) {
    // "100k++" still means "or more", and "C++" and "A++" are a name and a grade.
    const grade = previous.length === 1 ? '++' : BREAK;
    return startsWithDigit(previous) ? '+' : grade;
  }
  if (run[0] === '$') {
    const startsPrice =
      gap.endsWith(run) &&
      startsWithDigit(next) &&
      !isYear(next) &&
      !/[A-Za-z]/.test(next.replace(/k$|obo$/i, ''));
    return startsPrice || comesBeforeMoney(previous.toLowerCase())
      ? '$'
      : BREAK;
  }
  return run === '<=' || run === '>=' ? run : BREAK;
};

const clearGap = (gap: string, place: Place): string => {
  const cleared = gap
    .replace(REPEAT, run => collapseRepeat(run, gap, place))
    .replace(ORNAMENT, run => clearOrnament(run, gap, place));
  if (cleared.includes(BREAK)) {
    return closeBreak(cleared, place);
  }
  // A body's own spacing may be a layout.
  return place.part === 'body' && cleared === gap
    ? gap
    : mendSpacing(cleared, place);
};

export const clearLine = (line: string, part: Part): string => {
  if (
    !MAY_BE_CLUTTERED.test(line) &&
    !(part === 'title' && MAY_BE_ILL_SPACED.test(line))
  ) {
    return line;
  }
  const isOnlyStar = line.indexOf('*') === line.lastIndexOf('*');
  const { words, gaps } = cutLine(
    isOnlyStar ? line : line.replace(STARRED_WORD, '$1'),
  );
  const clear = (gap: string, at: number): string => {
    if (gap === '' || (PLAIN_GAPS.has(gap) && at > 0 && at < words.length)) {
      return gap;
    }
    const place = {
      previous: words[at - 1] ?? '',
      next: words[at] ?? '',
      followsFirstWord: at === 1,
      part,
    };
    return saysSomething(gap, place, isOnlyStar) ? gap : clearGap(gap, place);
  };
  return joinLine({ words, gaps: gaps.map(clear) });
};
