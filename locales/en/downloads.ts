import type { downloads as german } from '../de/downloads';

export const downloads: typeof german = {
  title: 'Downloads',
  size: '{{megabytes, number(maximumFractionDigits: 1)}}\u00A0MB',
  summary_zero: 'Nothing downloaded yet',
  summary_one: '1 subject offline · {{size}}',
  summary_other: '{{count}} subjects offline · {{size}}',
  runningCount_one: '{{count}} download running',
  runningCount_other: '{{count}} downloads running',
  failedCount_one: '{{count}} download failed',
  failedCount_other: '{{count}} downloads failed',
  explanation: {
    free: 'Ulla reads downloaded subjects aloud, even without internet.',
    full: 'Downloaded subjects have every topic and Ulla reads them aloud, even without internet.',
  },
  offline: 'Downloaded subjects keep working.',
  listFailed: 'Eulenpfad cannot be reached right now. Downloaded subjects keep working.',
  gradeHeading: 'Subjects for grade {{grade}}',
  packName: '{{subject}}, grade\u00A0{{grade}}',
  queued: 'Waiting',
  states: {
    notDownloaded: 'Not downloaded',
    downloading: '{{percent}}% downloaded',
    verifying: 'Checking',
    active: 'Ready offline',
    updateAvailable: 'New version',
  },
  failures: {
    connectionLost: 'Connection lost, try again',
    damaged: 'Download damaged, try again',
    interrupted: 'Download interrupted, try again',
    notEntitled: 'The subscription was not recognised. Please check it and your sign-in.',
    storageFull: 'Storage is full. Please free up space and try again.',
    unavailable: 'Not available right now, try again later',
  },
  activeVersionKept: 'The previous version still works.',
  actions: {
    download: 'Download {{name}}',
    update: 'Update {{name}}',
    retry: 'Download {{name}} again',
    cancel: 'Cancel the download of {{name}}',
    remove: 'Remove {{name}}',
    downloadAll: 'Download all',
    cancelAll: 'Cancel all',
  },
  remove: {
    title: 'Remove {{name}}?',
    message: 'Stars and progress are kept. You can download the subject again at any time.',
  },
  offer: {
    title: 'Download read-aloud for grade\u00A0{{grade}}?',
    message:
      'Once the subjects are downloaded, Ulla reads the tasks aloud, even offline. It is best to download on Wi-Fi.',
    accept: 'Download',
    decline: 'Later',
    started: 'The subjects are downloading. Your child can start already.',
    postponed: 'Saved. For read-aloud, get the subjects later under “Downloads”.',
  },
  speechMissing: {
    message:
      'Downloads are missing for grade {{grade}}. Without them, Ulla cannot read the tasks aloud.',
    action: 'Get read-aloud',
  },
  needed: {
    title: 'I need to fetch these tasks first',
    message: 'For that I need the internet. Ask a grown-up or pick another topic.',
  },
};
