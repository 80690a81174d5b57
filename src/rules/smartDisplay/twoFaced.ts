/** Words that are a code in one place and a plain word in another: "CALL US", "US ARMY". */

import { among, startsWithDigit } from '../vocabulary';
import { isUnit, isYear } from './wordKinds';

export interface Neighbours {
  /** In lower case, and empty at an end of the line. */
  previous: string;
  next: string;
  gapBefore: string;
  gapAfter: string;
  followsName: boolean;
}

type Face = 'code' | 'common' | 'name';
type Rule = (around: Neighbours) => Face;

const wordIf = (condition: boolean): Face => (condition ? 'common' : 'code');
const nameIf = (condition: boolean, otherwise: Face): Face =>
  condition ? 'name' : otherwise;

const isLabel = among(
  'apt bldg building cdl class grade letter model option plan series size suite type unit usb vitamin',
);
const isComputerWork = among(
  'admin administrator analyst consultant consulting coordinator department director engineer helpdesk help intern job jobs manager operations professional project recruiter sales services specialist staff support systems tech technician',
);
const isRank = among('an jr junior senior sr');
const takesUs = among(
  'about ask at by call choose contact email find follow for from give help join let like message of on see send tell text to visit with',
);
const isAmerican = among(
  'air army bank citizen citizens dollars government history market military mint navy only open',
);
const comesBeforeDate = among(
  'avail available by early for from in late mid of since starting thru til till until',
);
const isDayWord = among('and every fri house on only open sale sat sun this');
const isRateWord = among('a cu low per sq');
const comesBeforePerson = among('call contact text thanks');
const isSchoolWord = among(
  'camp education instructor instructors teacher teachers tutor tutors',
);
const isSizeWord = among(
  'cm d deep ft h high in inch inches l long tall w wide',
);
const comesBeforeUps = among('clean hook pick pop pull push set start tune');
const isDoorCount = among('2 3 4 5');
const isMake = among('ducati honda suzuki yamaha');
const isLensWord = among('ii lens stm usm');
const isTruckSize = among('1500 2500 3500 pickup promaster truck van');

const state: Rule = ({ followsName, gapBefore, gapAfter, next }) => {
  const isZip = next.length === 5 && Number(next) > 0;
  const endsAddress = gapBefore.includes(',')
    ? gapAfter !== ' ' && gapAfter !== '-' && !gapAfter.endsWith('$')
    : !next;
  return wordIf(!(followsName && (isZip || endsAddress)));
};
const unit: Rule = ({ previous, gapBefore }) =>
  wordIf(
    (startsWithDigit(previous) && gapBefore.length < 4) || isRateWord(previous),
  );
const month: Rule = ({ previous, next }) =>
  nameIf(startsWithDigit(next) || comesBeforeDate(previous), 'common');
const isDay = ({ previous, next }: Neighbours): boolean =>
  startsWithDigit(next) ||
  next === 'sun' ||
  (isDayWord(previous) && (!next || isDayWord(next)));
/** "4 DR" and "SUZUKI DR 650" are no addresses. */
const street: Rule = ({ previous }) =>
  nameIf(!isDoorCount(previous) && !isMake(previous), 'code');
/** "CO-OP" and "E-BIKE", but not "EX-L" or "E-350". */
const prefix: Rule = ({ gapAfter, next, followsName }) =>
  wordIf(
    gapAfter === '-' &&
      !followsName &&
      !startsWithDigit(next) &&
      (next.length > 2 || next === 'op'),
  );
const person: Rule = ({ previous }) =>
  nameIf(comesBeforePerson(previous), 'common');
const standsAlone = ({ gapBefore, gapAfter, next }: Neighbours): boolean =>
  !!next && /^ [$"“(]?$/.test(gapAfter) && !/[/#&-]$/.test(gapBefore);

const RULES = new Map<string, Rule>(
  Object.entries<Rule>({
    a: around =>
      wordIf(
        (standsAlone(around) && !isLabel(around.previous)) ||
          (around.gapBefore === '-' && around.gapAfter === '-'),
      ),
    act: ({ previous, next }) =>
      wordIf(!/^(?:p?sat|prep|test|tutor)/.test(next) && previous !== 'sat'),
    am: ({ previous, next }) => wordIf(previous === 'i' || next === 'i'),
    as: () => 'common',
    at: ({ next, gapAfter }) => wordIf(!!next && !/^[,./]/.test(gapAfter)),
    bi: prefix,
    bill: person,
    co: prefix,
    don: person,
    dr: street,
    e: prefix,
    ex: prefix,
    frank: person,
    hi: state,
    in: state,
    is: ({ previous, next }) =>
      wordIf(!previous.endsWith('mm') && !isLensWord(next)),
    it: ({ previous, next }) =>
      wordIf(!isComputerWork(next) && !isRank(previous)),
    march: month,
    mark: person,
    may: month,
    me: state,
    mt: ({ gapAfter }) => nameIf(gapAfter === '. ', 'code'),
    n: around =>
      wordIf(
        !!around.previous &&
          !startsWithDigit(around.previous) &&
          !around.followsName &&
          (standsAlone(around) || around.gapBefore + around.gapAfter === '--'),
      ),
    o: ({ previous, gapBefore }) => wordIf(previous + gapBefore === 'w/'),
    oh: state,
    on: state,
    or: state,
    pat: person,
    ram: ({ previous, next }) =>
      nameIf(
        previous === 'dodge' || isYear(previous) || isTruckSize(next),
        'code',
      ),
    rd: street,
    re: prefix,
    rob: person,
    sat: around => nameIf(isDay(around), 'code'),
    sr: ({ previous, gapAfter }) =>
      nameIf(!previous && gapAfter !== '-', 'code'),
    st: street,
    stem: ({ next }) => wordIf(!isSchoolWord(next)),
    sun: around => nameIf(isDay(around), 'common'),
    un: prefix,
    ups: ({ previous, gapBefore }) =>
      wordIf(gapBefore === '-' || comesBeforeUps(previous)),
    us: ({ previous, next }) => wordIf(takesUs(previous) && !isAmerican(next)),
    w: ({ gapAfter, next }) =>
      wordIf(
        gapAfter.startsWith('/') &&
          (gapAfter !== '/' ||
            next.length > 1 ||
            next === 'o' ||
            startsWithDigit(next)),
      ),
    x: ({ previous, next, followsName }) =>
      wordIf(
        !followsName &&
          startsWithDigit(next) &&
          (startsWithDigit(previous) || isSizeWord(previous)),
      ),
  }),
);

/** The rule that chooses between a word's faces, if it has more than one. Takes lower case. */
export const ruleFor = (word: string, isCode: boolean): Rule | undefined =>
  RULES.get(word) ?? (isCode && isUnit(word) ? unit : undefined);
