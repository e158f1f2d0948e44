/** Separates the thousands of a number from five digits on: "120000,5" becomes "120 000,5". */
export function groupDigits(numberText: string): string {
  return numberText.replace(/^\d{5,}/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, '\u00A0'));
}
