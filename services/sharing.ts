/** Passes content to the system's share sheet. Cancelling the sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
  /** Shared files outlive the sheet, because the receiving app may read them later. */
  deleteSharedFiles(): void;
}
