import type { PackFiles } from '../bundledContent';

interface FileRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

export class HttpStatusError extends Error {
  constructor(readonly status: number) {
    super(`File request failed with status ${status}`);
  }
}

/** One directory whose entries are temporary zip files and unzipped packs. */
export interface PackStorage {
  /** Rejects with an `HttpStatusError` when the response status is not 2xx. */
  downloadFile(fileName: string, request: FileRequest): Promise<void>;
  /** Resolves to lower-case hexadecimal digits. */
  computeSha256(fileName: string): Promise<string>;
  unzipFile(fileName: string, directoryName: string): Promise<void>;
  openPack(directoryName: string): Promise<PackFiles>;
  listEntries(): Promise<string[]>;
  /** Ignores names that do not exist. */
  deleteEntries(names: string[]): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export function formatDigest(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
