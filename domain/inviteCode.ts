export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_ALPHABET = /^[A-HJ-NP-Z2-9]*$/;

/** Ignores case, spaces and any kind of hyphen. */
export function normalizeInviteCode(typedCode: string): string {
  return typedCode.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export function findInviteCodeProblem(typedCode: string): 'alphabet' | 'length' | null {
  const code = normalizeInviteCode(typedCode);
  if (!INVITE_CODE_ALPHABET.test(code)) return 'alphabet';
  return code.length === INVITE_CODE_LENGTH ? null : 'length';
}
