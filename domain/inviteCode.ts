export const INVITE_CODE_LENGTH = 6;

export const INVITE_CODE_ALPHABET = [...'ABCDEFGHJKLMNPQRSTUVWXYZ23456789'];

/** Ignores case, spaces and any kind of hyphen. */
export function normalizeInviteCode(typedCode: string): string {
  return typedCode.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

export function findInviteCodeProblem(typedCode: string): 'alphabet' | 'length' | null {
  const code = normalizeInviteCode(typedCode);
  if ([...code].some((character) => !INVITE_CODE_ALPHABET.includes(character))) return 'alphabet';
  return code.length === INVITE_CODE_LENGTH ? null : 'length';
}
