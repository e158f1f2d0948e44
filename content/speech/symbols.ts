const PUNCTUATION_NAMES: Record<string, string> = {
  '.': 'Punkt',
  ',': 'Komma',
  '?': 'Fragezeichen',
  '!': 'Ausrufezeichen',
  ':': 'Doppelpunkt',
  '„': 'Anführungszeichen unten',
  '“': 'Anführungszeichen oben',
};

const OPERATOR_REPLACEMENTS: [RegExp, string][] = [
  [/(?<=Maßstab.*\b1) : (?=\d)|(?<=Maßstab \d+) : (?=\d)|(?<=\d):(?=\d)/g, ' zu '],
  [/(?<=[=+−·] | : )\?(?=\.?$)\.?/g, 'wie viel?'],
  [/(?<=[=+−·] | : )\?|(?<=^| )\?(?= [=+−·:])/g, 'wie viel'],
  [/(?<=^| ): (?=[\d_(…]|wie viel)|÷/g, ' geteilt durch '],
  [/(?<=\d)–(?=\d)/g, ' bis '],
  [/−|(?<=[\d_] )-(?= [\d_])/g, ' minus '],
  [/(?<=\p{L})·(?=\p{L})/gu, '-'],
  [/[·×]/g, ' mal '],
  [/\+/g, ' plus '],
  [/=/g, ' gleich '],
  [/≠/g, ' ungleich '],
  [/≈/g, ' ungefähr '],
  [/</g, ' kleiner als '],
  [/>/g, ' größer als '],
  [/&/g, ' und '],
];

/** Returns the name of a punctuation mark that stands alone, as on an option card. */
export function findPunctuationName(text: string): string | undefined {
  return text.length === 1 ? PUNCTUATION_NAMES[text] : undefined;
}

export function expandOperators(text: string): string {
  return OPERATOR_REPLACEMENTS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    text,
  ).replace(/ +/g, ' ');
}
