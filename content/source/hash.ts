import { createHash } from 'node:crypto';

/** Returns the first 64 bits of the SHA-256 of `text`, in hexadecimal. */
export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex').slice(0, 16);
}
