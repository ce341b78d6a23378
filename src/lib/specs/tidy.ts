/** A unit's name, which may stand hard against its number. */
const unitWord = (spellings: string): RegExp => new RegExp(`(^|[^a-z])(?:${spellings})(?![a-z])\\.?`, 'g');

const SPELLINGS: [RegExp, string][] = [
  [/[\u200b-\u200f\ufeff]/g, ''],
  [/[−‐-―－]/g, '-'],
  [/[′’‘´`ʹ]/g, "'"],
  [/[″”“„ʺ]|''/g, '"'],
  [/[º˚*]/g, '°'],
  [/⁄/g, '/'],
  [/\+\s*\/?\s*-|-\s*\/\s*\+/g, '±'],
  [/[～〜…]|\.{2,}/g, '~'],
  [/(^|[^a-z])to(?![a-z])/g, '$1~'],
  [/(\d),(?=\d)/g, '$1.'],
  [unitWord('degrees?|degs?'), '$1°'],
  [unitWord('minutes?|mins?'), "$1'"],
  [unitWord('seconds?|secs?'), '$1"'],
  [unitWord('millimet(?:er|re)s?|mm'), '$1mm '],
  [unitWord('inch(?:es)?|in(?=\\.(?!\\d))'), '$1inch '],
  [/\s+/g, ' '],
];

/** One spelling for each mark and unit, whatever the manual or the phone's keyboard made of it. */
export function tidy(text: string): string {
  const spelledOut = text.toLowerCase().replace(/[¼-¾⅛-⅞]/g, (fraction) => ` ${fraction.normalize('NFKD')}`);
  return SPELLINGS.reduce(
    (tidied, [pattern, spelling]) => tidied.replace(pattern, spelling),
    spelledOut,
  ).trim();
}
