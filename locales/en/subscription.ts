import type { subscription as german } from '../de/subscription';

export const subscription: typeof german = {
  title: 'Subscription',
  currentPlan: 'Your plan',
  plans: { free: 'Free', full: 'Full version' },
  dateFormat: 'D\u00A0MMMM YYYY',
  validUntil: 'Valid until {{date}}',
  expired: 'The full version expired on {{date}}. Stars and progress are kept.',
  expiredSummary: 'Free · full version expired',
  included: {
    free: '{{free}} topics across all subjects, read-aloud and homework for up to {{profiles}} children',
    full: 'All {{total}} topics for up to {{profiles}}\u00A0children',
  },
  benefits: {
    title: { free: 'What the full version adds', full: 'Included in the full version' },
    topics_one: '1 more topic',
    topics_other: '{{count}} more topics',
    gradeTopics: 'Grade {{grade}}: {{total}} topics instead of {{free}}',
    subjectTopics: '{{total}} topics instead of {{free}}',
    noAds: 'No ads',
    noAdsDetail: 'Not even between exercises',
  },
  starsNote: 'Stars and outfits are earned by practising. They cannot be bought.',
  priceNote: 'You see the price and term before you confirm.',
  purchase: 'Get the full version',
  restore: 'Restore purchase',
  openDownloads: 'Go to Downloads',
  offline: 'Your plan also applies without internet.',
  outcomes: {
    delayed: 'This is taking a little longer. You can keep using the app in the meantime.',
    activated: 'The full version is active. The topics for your children are downloading now.',
    notFound: 'We found no active subscription.',
    cancelled: 'This was cancelled. Your plan stays as it is.',
    unavailable: 'Purchases are not possible in the app at the moment. Your plan stays as it is.',
    failed: 'That did not work just now. Your plan stays as it is.',
  },
};
