type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';

export type KeypadKey = Digit | ',' | 'backspace';

/** Returns the text after a key press. `maxLength` counts the decimal comma. */
export function applyKey(text: string, key: KeypadKey, maxLength: number): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  const nextText = key === ',' ? appendComma(text) : appendDigit(text, key);
  return nextText.length > maxLength ? text : nextText;
}

function appendComma(text: string): string {
  if (text.includes(',')) {
    return text;
  }
  return text === '' ? '0,' : `${text},`;
}

function appendDigit(text: string, digit: Digit): string {
  return text === '0' ? digit : text + digit;
}
