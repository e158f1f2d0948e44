import type { Sharing } from '@/services/sharing';

async function downloadFile(fileName: string, content: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The browser has no share sheet, so shared content becomes a download. */
export const browserSharing: Sharing = {
  shareText: (text) => downloadFile('eulenpfad.txt', text, 'text/plain'),
  shareJsonFile: (fileName, json) => downloadFile(fileName, json, 'application/json'),
  deleteSharedFiles: () => undefined,
};
