/** Whole words, which may stand hard against a number. Group 1 is the character before. */
const word = (spellings: string): RegExp =>
  new RegExp(`(^|[^a-z])(?:${spellings})(?![a-z])(?:\\.(?![\\d.]))?`, 'g');

const MARKS: [RegExp, string][] = [
  [/[\u200b-\u200f\ufeff]/g, ''],
  [/\s+/g, ' '],
  [/[−‐-―]/g, '-'],
  [/[′’‘´`ʹ]/g, "'"],
  [/[″”“„ʺ]|''/g, '"'],
  [/[º˚]/g, '°'],
  [/(\d) ?\*/g, '$1°'],
  [/⁄/g, '/'],
  [/[[{]/g, '('],
  [/[\]}]/g, ')'],
  [/[〜…÷]|\.{2,}/g, '~'],
  [/(\d),(?=\d)/g, '$1.'],
  [/([a-z])\.(?=\d+\.\d)/g, '$1. '],
];

/** What a manual's table calls its rows. Toyota's A + B and C − D are both an axle's total. */
const HEADINGS: [RegExp, string][] = [
  [word('[a-d] ?[+-] ?[a-d]|left (?:plus|\\+) right|sum(?: of both wheels)?|combined|overall'), '$1total '],
  [word('(?:per|each) (?:wheel|side|tire|tyre)|individual'), '$1each '],
  [word('left (?:and|minus|less) right|side[ -]to[ -]side|right-left (?:error|difference)'), '$1 '],
];

const WORDS: [RegExp, string][] = [
  [word('plus'), '$1+'],
  [word('minus'), '$1-'],
  [/\+ ?(?:\/|or)? ?-|- ?\/ ?\+/g, '±'],
  [word('zero|parallel'), '$10'],
  [word('max|or less|(?:less|not? more) than|within'), '$1maximum '],
  [/<=?|≤|^ ?up to/g, ' maximum '],
  [/^(.*\d.*?)(?:=|\bor\b)(.*\d.*)$/, '$1($2)'],
  [word('nom|preferred|pref|standard|std|target'), '$1nominal '],
  [word('(?:up )?to|through|thru|and'), '$1~'],
  [word('degrees?|degs?'), '$1°'],
  // Min is a unit straight after a number, unless it stands between two numbers as the partner of a max.
  [/(^|[^\da-z ]|[a-z] ) ?min(?![a-z])(?:\.(?!\d))?/g, '$1 minimum '],
  [/^(?=.*maximum)((?:(?!min).)*)min(?![a-z])(?:\.(?!\d))?(?=.*\d)(?!.*min(?!al))/, '$1 minimum '],
  [word('minutes?|mins?'), "$1'"],
  [word('seconds?|secs?'), '$1"'],
  [word('millimet(?:er|re)s?|mm'), '$1mm '],
  [word('inch(?:es)?|in(?=\\.(?!\\d))'), '$1inch '],
  [/mm +\(in(?:ch )?\)/g, 'mm '],
  [/(\d) ?\(in\)/g, '$1 in'],
  [/\.? *$/, ''],
  [/ +/g, ' '],
];

/** One spelling for each mark, word and unit, whatever the manual or the phone's keyboard made of it. */
export function tidy(text: string): string {
  const plain = text
    .replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`)
    .replace(/[！-～]/g, (fullWidth) => fullWidth.normalize('NFKD'))
    .toLowerCase();
  return [...MARKS, ...HEADINGS, ...WORDS]
    .reduce((tidied, [pattern, spelling]) => tidied.replace(pattern, spelling), plain)
    .trim();
}
