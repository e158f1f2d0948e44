type Gender = 'masculine' | 'feminine' | 'neuter';
type GrammaticalCase = 'nominative' | 'accusative' | 'dative';

export const MONTHS =
  'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' ');

const MASCULINE_EXCEPTION_PATTERN =
  /(buchstabe|hase|junge|löwe|affe|name|käse|rabe|see|sprung|kuchen|knochen|drachen)$/i;
const NEUTER_PATTERN =
  /(chen|auge|ende|ganze|paar|gramm|kilo|jahr|jahrhundert|kind|bild|wort|mal|feld|stück|glied|glas|buch|heft|haus|auto|tier|blatt|brot|eck|quadrat|rad|tor|bein|viertel|achtel|drittel|muster|paket|^ei|^eis)$/i;
const FEMININE_PATTERN =
  /(e|ung|heit|keit|ion|schaft|erin|zahl|ziffer|figur|person|kugel|tafel|murmel|nuss|hand|zeit|form|maus|kuh|nacht|bahn|bank|fahrt|schachtel|kartoffel|brezel|feder|tür|farbe|box)$/i;

const DATIVE_CUE_PATTERN = /(?<!\p{L})(mit|von|aus|bei|nach|zu|in|an|vor|seit) $/iu;
const ACCUSATIVE_CUE_PATTERN =
  /(?<!\p{L})(für|um|ohne|gegen|hat|hast|haben|kauft|kostet|kosten|isst|bekommt|bekommst|braucht|brauchst|nimmt|nimmst|nimm|mischst|siehst|gibt|ergibt|ergeben|tausche|lege|gehe|geh) (du )?(noch |nur |genau |in Gedanken )?$/iu;

/** Guesses from the ending, which is reliable for the nouns that exercises count. */
function guessGender(noun: string): Gender {
  if (MASCULINE_EXCEPTION_PATTERN.test(noun)) return 'masculine';
  if (NEUTER_PATTERN.test(noun)) return 'neuter';
  return FEMININE_PATTERN.test(noun) ? 'feminine' : 'masculine';
}

function guessCase(precedingText: string): GrammaticalCase {
  if (DATIVE_CUE_PATTERN.test(precedingText)) return 'dative';
  return ACCUSATIVE_CUE_PATTERN.test(precedingText) ? 'accusative' : 'nominative';
}

const INDEFINITE_ARTICLES: Record<GrammaticalCase, Record<Gender, string>> = {
  nominative: { masculine: 'ein', feminine: 'eine', neuter: 'ein' },
  accusative: { masculine: 'einen', feminine: 'eine', neuter: 'ein' },
  dative: { masculine: 'einem', feminine: 'einer', neuter: 'einem' },
};

const STRONG_ENDINGS: Record<GrammaticalCase, Record<Gender, string>> = {
  nominative: { masculine: 'er', feminine: 'e', neuter: 'es' },
  accusative: { masculine: 'en', feminine: 'e', neuter: 'es' },
  dative: { masculine: 'em', feminine: 'er', neuter: 'em' },
};

export function getIndefiniteArticle(precedingText: string, noun: string): string {
  return INDEFINITE_ARTICLES[guessCase(precedingText)][guessGender(noun)];
}

/** Returns the ending of an adjective or ordinal between `precedingText` and `noun`. */
export function getAdjectiveEnding(precedingText: string, noun: string): string {
  const obliquePattern =
    /\b(am|im|vom|zum|zur|beim|de[mns]|(jed|[dms]?ein|ihr)e[mn]|einer|(in|an|auf|aus|bei|mit|nach|seit|von|vor|ab|unter|zwischen) der) $/i;
  if (obliquePattern.test(precedingText)) return 'en';
  if (/\b(der|die|das|ins|jede[rs]?) $/i.test(precedingText)) return 'e';
  return STRONG_ENDINGS[guessCase(precedingText)][guessGender(noun)];
}
