const NO_BREAK_SPACE = '\u00A0';

/** Separates the thousands of a number from five digits on: "120000,5" becomes "120 000,5". */
export function groupDigits(numberText: string, separator = NO_BREAK_SPACE): string {
  return numberText.replace(/^-?\d{5,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, separator));
}
