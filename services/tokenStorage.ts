import type { Schemas } from '@/api/types';

/** The part of expo-secure-store that the app uses. */
export interface TokenStorage {
  getItemAsync(key: string): Promise<string | null>;
  setItemAsync(key: string, value: string): Promise<void>;
  deleteItemAsync(key: string): Promise<void>;
}

export function getTokenKey(role: Schemas['Role']): string {
  return `token.${role}`;
}
