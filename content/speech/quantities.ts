import { capitalize } from 'es-toolkit';
import { toCardinal, toOrdinal } from 'n2words/de-DE';

import { getAdjectiveEnding, getIndefiniteArticle } from './grammar';
import { createWordPattern, UNITS } from './units';

const UNIT_AFTER_NUMBER_PATTERN = new RegExp(
  `(\\d+(?:[,/]\\d+)? ?|(?<!\\p{L})[_?] )(${createWordPattern(Object.keys(UNITS))})`,
  'gu',
);
/** These symbols are never letters or syllables of a spelling task. */
const UNAMBIGUOUS_UNIT_PATTERN = new RegExp(
  `(?<!\\p{L})${createWordPattern(['ct', '€', 'cm', 'cm²', 'm²', 'dm', 'km', 'kg', 'ml', '°C'])}`,
  'gu',
);

const MONEY_CONVERSION_PATTERN = /\bct = \d+,|,\d\d € = .*\bct\b/;

export function joinDigitGroups(text: string): string {
  return text.replace(/(?<![\d,])\d{1,3}( \d{3})+(?!\d)/g, (number) => number.replaceAll(' ', ''));
}

/** "2,50 €" becomes "2 Euro fünfzig", and "0,50 €" becomes "50 Cent". */
export function expandMoney(text: string): string {
  // A conversion keeps its comma, or "75 ct = 0,75 €" would say the same on both sides.
  if (MONEY_CONVERSION_PATTERN.test(text)) return text;
  return text.replace(/(\d+),(\d\d) ?(?:€|Euro\b)/g, (_, euros: string, cents: string) => {
    if (cents === '00') return `${euros} Euro`;
    return euros === '0' ? `${Number(cents)} Cent` : `${euros} Euro ${toCardinal(Number(cents))}`;
  });
}

/** "1½" becomes "1 1/2". */
export function decomposeFractions(text: string): string {
  return text.replace(
    / ?([¼-¾⅐-⅞])/g,
    (_, fraction: string) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`,
  );
}

export function expandUnits(text: string): string {
  return text
    .replace(UNIT_AFTER_NUMBER_PATTERN, (_, amount: string, symbol: string, offset: number) => {
      const isMixedNumber = amount.includes('/') && /\d $/.test(text.slice(0, offset));
      const isSingular = /^1 ?$|\//.test(amount) && !isMixedNumber;
      return `${amount.trim()} ${UNITS[symbol]?.[isSingular ? 'singular' : 'plural']}`;
    })
    .replace(UNAMBIGUOUS_UNIT_PATTERN, (symbol) => UNITS[symbol]?.plural ?? symbol);
}

export function expandFractions(text: string): string {
  return text
    .replace(/\b(\d+) 1\/2\b/g, (_, whole: string) => `${spellPrefix(whole)}einhalb`)
    .replace(
      /\b(\d+) ([13])\/4\b/g,
      (_, whole: string, numerator: string) =>
        `${spellPrefix(whole)}${spellPrefix(numerator)}viertel`,
    )
    .replace(
      /\b1\/4 (?=(\p{Lu}\p{L}+))/gu,
      (_, noun: string, offset: number, input: string) =>
        `${getIndefiniteArticle(input.slice(0, offset), noun)} Viertel `,
    )
    .replace(/\b1\/2 (?=(\p{Lu}\p{L}+))/gu, (_, noun: string, offset: number, input: string) => {
      const article = `${getIndefiniteArticle(input.slice(0, offset), noun)} `;
      return `${article}halb${getAdjectiveEnding(article, noun)} `;
    })
    .replace(/\b1\/2\b/g, 'einhalb')
    .replace(/\b(\d+)\/([2-9]|[1-9]\d+)\b/g, (_, numerator: string, denominator: string) => {
      const part = denominator === '2' ? 'Halbe' : capitalize(`${toOrdinal(denominator)}l`);
      return `${spellPrefix(numerator)} ${part}`;
    });
}

/** Spells a number that another word follows: "ein" in place of "eins". */
function spellPrefix(digits: string): string {
  return toCardinal(digits).replace(/eins$/, 'ein');
}

function spellDigits(digits: string): string {
  return [...digits].map((digit) => toCardinal(digit)).join(' ');
}

/** Emergency numbers are spoken digit by digit. */
export function expandEmergencyNumbers(text: string): string {
  return /Notruf|Feuerwehr|Polizei|Rettungsdienst/.test(text)
    ? text.replace(/\b11[02]\b(?! \p{Lu})/gu, spellDigits)
    : text;
}

export function expandNumbers(text: string): string {
  return text
    .replace(
      /(\d+),(\d+)/g,
      (_, whole: string, decimals: string) => `${toCardinal(whole)} Komma ${spellDigits(decimals)}`,
    )
    .replace(/(\d+)-?(?=(?:mal|fach|stellig|er)|-\p{Lu}| Uhr\b| mal\b)/gu, (_, digits: string) =>
      spellPrefix(digits),
    )
    .replace(/(?<!\d)1(?= \p{L}*[Mm]eter (?:lang|breit|hoch|tief|weit|dick)\b)/gu, 'einen')
    .replace(
      /(?<!\d|\b(?:[Dd]ie|der|eine|Zahl|Ziffer) )1(?= (\p{Ll}+e[mnrs]? )?(\p{Lu}\p{L}+))/gu,
      (one, adjective: string | undefined, noun: string, offset: number, input: string) =>
        /^(oder|de[mnrs]|die|eine[mnrs]?|unter|über|hinter|neben|zwischen|gegen|ohne|haben|stehen|kommen) $/.test(
          adjective ?? '',
        )
          ? one
          : getIndefiniteArticle(input.slice(0, offset), noun),
    )
    .replace(/(?<=\p{L})(?=\d)|(?<=\d)(?=\p{L})/gu, ' ')
    .replace(/\d+/g, (digits) =>
      digits.startsWith('0') ? spellDigits(digits) : toCardinal(digits),
    );
}
