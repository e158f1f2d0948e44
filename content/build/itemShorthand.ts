import { compileMarkup, getPlainText } from './text';

interface ItemShorthand {
  /** With markup, without the parentheses that hide it. */
  label: string;
  isLabelShown: boolean;
  picture?: string;
  hex?: string;
}

const SHORTHAND_PATTERN = /^(.*\S)\s+@(?:([a-z0-9-]+)|(#[0-9A-Fa-f]{6}))$/s;

/** Parses "Igel", "Igel @hedgehog", "(Igel) @hedgehog" and "(Rot) @#E53935". */
export function parseItemShorthand(source: string | number): ItemShorthand {
  const markup = compileMarkup(source);
  const [, text, picture, hex] = SHORTHAND_PATTERN.exec(markup) ?? [];
  if (text === undefined) return { label: markup, isLabelShown: true };
  const isLabelShown = !(text.startsWith('(') && /^\(.*\)$/.test(getPlainText(text)));
  return { label: isLabelShown ? text : text.slice(1, -1), isLabelShown, picture, hex };
}
