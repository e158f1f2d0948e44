import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

class InvalidStoredValueError extends Error {}

/** One key of the device storage, versioned and validated on read. */
export interface StoredValue<Value> {
  /** Resolves to null when the key has no value. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
}

export function createStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      const json = await storage.getItem(key);
      if (json === null) return null;
      try {
        return schema.parse(envelopeSchema.parse(JSON.parse(json)).data);
      } catch (cause) {
        throw new InvalidStoredValueError(`Invalid value for storage key "${key}"`, { cause });
      }
    },
    write: (data) => storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data })),
  };
}

/** Reads a value that can be computed again, so an invalid one counts as missing. */
export async function readDerivedValue<Value>(
  storedValue: StoredValue<Value>,
): Promise<Value | null> {
  try {
    return await storedValue.read();
  } catch (error) {
    if (error instanceof InvalidStoredValueError) return null;
    throw error;
  }
}
