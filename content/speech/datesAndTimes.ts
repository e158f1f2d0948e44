import { toCardinal, toOrdinal } from 'n2words/de-DE';

import { getAdjectiveEnding, MONTHS } from './grammar';

/** Before any other capitalised word, "7." is a number at the end of a sentence. */
const ORDINAL_NOUNS = [
  ...MONTHS,
  ...'Advent Bild Buchstabe Etage Fall Feld Figur Geburtstag Haus Jahr Jahrhundert Kind Klasse Linie Monat Muster Note Notenlinie Person Platz Reihe Satz Satzglied Schlag Schritt Silbe Spalte Stelle Stock Strophe Stufe Stunde Tag Takt Teil Ton Vergangenheit Vers Woche Wort Zahl Zählzeit Zeile Ziffer Zwischenraum'.split(
    ' ',
  ),
];

const ORDINAL_PATTERN = new RegExp(
  `(?<![\\d,])(\\d{1,3})\\.(?= (?:(?:${ORDINAL_NOUNS.join('|')})[ns]?|und|oder|bis|von)(?!\\p{L})|, )`,
  'gu',
);
/** An ordinal follows a determiner or starts a phrase. */
const ORDINAL_CUE_PATTERN =
  /(^|[(„/\n]|[.,:?] |\b(d(e[mnrs]|ie|as)|[ai]m|vom|zu[mr]|beim|ins|jede[mnrs]?|([dms]?ein|ihr)(e[mnr]?)?|oder|auch) )$/i;
const YEAR_CUE_PATTERN = new RegExp(
  `Jahr|geboren|starb|gestorben|lebte|malte|erfand|erfunden|baut|entstand|wurde|komponiert|[Ss]eit |${MONTHS.join('|')}`,
);

/** "14:30 Uhr" becomes "14 Uhr 30". */
export function expandTimes(text: string): string {
  return text.replace(
    /(?<!Maßstab )\b([01]?\d|2[0-4]):([0-5]\d)\b( Uhr\b)?/g,
    (match, hour: string, minute: string, suffix?: string) =>
      !suffix && text.includes('Maßstab')
        ? match
        : `${Number(hour)} Uhr${minute === '00' ? '' : ` ${toCardinal(Number(minute))}`}`,
  );
}

/** "3.10.1990" becomes "3. Oktober 1990". */
export function expandDates(text: string): string {
  return text.replace(
    /\b(\d{1,2})\.(0?[1-9]|1[0-2])\.(\d{4})?/g,
    (_, day: string, month: string, year = '') =>
      `${Number(day)}. ${MONTHS[Number(month) - 1]} ${year}`.trim(),
  );
}

export function expandOrdinals(text: string): string {
  return text.replace(ORDINAL_PATTERN, (match, digits: string, offset: number) => {
    const [noun = ''] = /\p{Lu}\p{L}+/u.exec(text.slice(offset)) ?? [];
    // In "im 1. und 2. Fall" both ordinals follow "im".
    const precedingText = text.slice(0, offset).replace(/(\d+\.(,| und| oder| bis) )+$/, '');
    if (!ORDINAL_CUE_PATTERN.test(precedingText) && !MONTHS.includes(noun)) return match;
    return toOrdinal(Number(digits)).replace(/e$/, getAdjectiveEnding(precedingText, noun));
  });
}

/** In a text about the past, 1989 is "neunzehnhundertneunundachtzig". */
export function expandYears(text: string): string {
  if (!YEAR_CUE_PATTERN.test(text)) return text;
  return text.replace(
    /\b(1[1-9])(\d\d)\b(?! \p{Lu}|,\d)/gu,
    (_, century: string, year: string) =>
      `${toCardinal(century)}hundert${year === '00' ? '' : toCardinal(Number(year))}`,
  );
}
