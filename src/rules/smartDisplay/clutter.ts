/** Clears emoji and repeated punctuation from the gaps of a line, and keeps the breaks they made. */

import { cutLine, joinLine } from './pieces';
import { among, startsWithDigit } from '../vocabulary';
import { isLinkingWord } from './wordKinds';

export type Part = 'title' | 'body';

// Arrows, shapes, dingbats and emoji, less those that are digits or signs: ⌀ ♀ ♂ ♭ ♯ ♿ ❶.
const PICTURE =
  '[\\u2190-\\u21ff\\u2301-\\u23ff\\u2500-\\u263f\\u2643-\\u266c\\u2670-\\u267e\\u2680-\\u2775\\u2794-\\u27ff\\u2900-\\u297f\\u2b00-\\u2bff\\u3030\\ue000-\\uf8ff]|\\u200d[♀♂]|[\\ud83c-\\ud83e\\udb40][\\udc00-\\udfff]';
const ORNAMENT = new RegExp(
  `(?:(?:${PICTURE})\\u200d?|[*~]|[=^_|<>#@$+•·\\\\]{2,}|/{2,})[=^_|<>]*`,
  'g',
);
const CLUTTER = new RegExp(
  `${PICTURE}|[*~]|([!-&(-/:-@[-\`{-¿–—•])\\1|[!?] ?[!?.]|[=<>-][=<>]`,
);
const LOOSE_SPACING = /\s\s|\s[,!?;]|\s\.(?!\S)|,[A-Za-z]/;
const STARRED_WORD = /(?<![^ (])\*([^\s*]{1,40})\*(?![^ .,!)])/g;

/** Stands for a cleared ornament until its gap is mended. */
const BREAK = '*';

const meansMoneyNext = among(
  'big earn extra for good great make more of save some top',
);
const isPetPolicy = among('allowed friendly ok okay welcome');
const isOpenEnded = among(
  "a an and are at for from is it's its my of or our the this to very with your",
);

interface Place {
  /** The words on either side in lower case, empty at an end of the line. */
  previous: string;
  next: string;
  part: Part;
  hasOneStar: boolean;
}

/** Signs that say something: "24*36", "~500", "5★", "SF → LA", "🚫 pets", "🐶 OK", a footnote. */
const saysSomething = (gap: string, place: Place): boolean => {
  const { previous, next, part, hasOneStar } = place;
  const sign = gap.trim();
  const [afterNumber, beforeNumber] = [
    startsWithDigit(previous),
    startsWithDigit(next),
  ];
  if (/^["'”]* ?\*[.,)]?$/.test(sign)) {
    const isProduct =
      afterNumber &&
      beforeNumber &&
      /\d$/.test(previous) &&
      gap.startsWith(' ') === gap.endsWith(' ');
    return (
      isProduct ||
      (previous ? hasOneStar && gap[0] === '*' : part === 'body' && hasOneStar)
    );
  }
  return (
    (beforeNumber &&
      /^[^~*]{0,3}~\$?$/.test(gap) &&
      (afterNumber || !previous || gap[0] !== '~')) ||
    (afterNumber && previous.length === 1 && /^[★⭐] ?$/.test(gap)) ||
    (!!previous && !!next && /^(?:[→↔]|[-=]>|[<>]=)$/.test(sign)) ||
    (gap.length < 16 &&
      (/(?<!🚫|❌)(?:🚫|❌)(?!🚫|❌)|🚭|🔟|🆓/.test(gap) ||
        (/🐶|🐕|🐱|🐈|🐾|🚬/.test(gap) &&
          (isPetPolicy(next) || previous === 'no'))))
  );
};

const collapseRepeats = (
  gap: string,
  { previous, next, part }: Place,
): string =>
  gap.replace(/[!?](?: ?[!?])*\.*|\.{2,}|[-–—]{2,}>*|([,;:%&¡¿])\1+/g, run => {
    const isInNumber =
      run === gap && startsWithDigit(previous) && startsWithDigit(next);
    if (run[0] === '.') {
      if (run.length === 3 || isInNumber) {
        return run.slice(0, 3);
      }
      return part === 'body' && previous && !next ? '.' : BREAK;
    }
    if ('-–—'.includes(run.charAt(0))) {
      return isInNumber ? '-' : BREAK;
    }
    return run.includes('?') ? '?' : run.charAt(0);
  });

/** Rebuilds a gap from what closes the word before, what divides, and what opens the word after. */
const closeBreak = (gap: string, { previous, next, part }: Place): string => {
  const closing = previous ? /^[^\s*([“$#-]*/.exec(gap)?.[0] ?? '' : '';
  const rest = gap.slice(closing.length);
  const opening = next
    ? /(?:[(["“'‘¡¿$€£#@][\s*]{0,8}){0,3}(?:(?<!\.)\.|[+-])?$/.exec(
        rest,
      )?.[0] ?? ''
    : '';
  const marks = rest
    .slice(0, rest.length - opening.length)
    .replace(/[\s*]+/g, '');
  const [, stop = '', divider = ''] = /^([)\]”.,;:!?…]*)(.*)/.exec(marks) ?? [];
  const opener = opening.replace(/[\s*]+/g, '');
  const isDash = opener === '-' && !startsWithDigit(next);
  const start = isDash ? '' : opener;
  if (!previous) {
    return part === 'body' && next && (divider || isDash)
      ? `${divider || '-'} ${start}`
      : start;
  }
  const end = closing + stop;
  if (!next) {
    return end + (divider === '"' ? divider : '');
  }
  if (divider || isDash) {
    return `${end} ${divider || '-'} ${start}`;
  }
  const flowsOn =
    /[.,;:!?…/&]$/.test(end) ||
    start[0] === '(' ||
    isOpenEnded(previous) ||
    (isLinkingWord(next) && !/^(?:a|an|the|in|on)$/.test(next));
  return `${end}${flowsOn ? '' : ','} ${start}`;
};

const clearGap = (gap: string, place: Place): string => {
  const { previous, next, part } = place;
  if (saysSomething(gap, place)) {
    return gap;
  }
  const cleared = collapseRepeats(gap, place).replace(
    ORNAMENT,
    (run, at: number) => {
      if (at === 0 && previous && run[0] === '+') {
        // "C++" and "A++" are names and grades, and "100k++" still means "or more".
        if (startsWithDigit(previous)) {
          return '+';
        }
        return previous.length === 1 ? '++' : BREAK;
      }
      if (
        run.endsWith('$') &&
        startsWithDigit(next) &&
        at + run.length === gap.length
      ) {
        return '$';
      }
      return run[0] === '$' && meansMoneyNext(previous) ? '$' : BREAK;
    },
  );
  if (cleared.includes(BREAK)) {
    return closeBreak(cleared, place);
  }
  if (part === 'body' && cleared === gap) {
    return gap;
  }
  const spaced = cleared
    .replace(/\s+/g, ' ')
    .replace(next ? / (?=[,!?;.] )/ : / (?=[,!?;.] ?$)/, '');
  return spaced.trim() === ',' && next && !startsWithDigit(next)
    ? ', '
    : spaced;
};

export const clearLine = (line: string, part: Part): string => {
  if (!CLUTTER.test(line) && !(part === 'title' && LOOSE_SPACING.test(line))) {
    return line;
  }
  const plain = line.replace(STARRED_WORD, '$1');
  const hasOneStar = plain.indexOf('*') === plain.lastIndexOf('*');
  const { words, gaps } = cutLine(plain);
  const clear = (gap: string, at: number): string =>
    gap === ' ' || gap === ''
      ? gap
      : clearGap(gap, {
          previous: words[at - 1]?.toLowerCase() ?? '',
          next: words[at]?.toLowerCase() ?? '',
          part,
          hasOneStar,
        });
  return joinLine({ words, gaps: gaps.map(clear) });
};
