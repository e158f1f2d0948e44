import { isSpeechDownloadNeeded, listDownloadablePacks, listSubjectPacks } from './subjectPacks';

function createPack(tier, version, subject = 'mathematics') {
  return { id: `${subject}-2-${tier}`, subject, grade: 2, tier, version };
}

function listGradePacks({ tier = 'free', activePack, ...inventory }) {
  return listSubjectPacks(2, {
    tier,
    activePacks: activePack ? { [activePack.id]: activePack } : {},
    publishedPacks: [createPack('free', 2), createPack('full', 2)],
    downloads: {},
    ...inventory,
  });
}

test.each([
  ['no active pack', {}, 'notDownloaded'],
  ['the current version', { activePack: createPack('free', 2) }, 'active'],
  ['an older version', { activePack: createPack('free', 1) }, 'updateAvailable'],
  ['a version newer than the list', { activePack: createPack('free', 3) }, 'active'],
  ['no list from the server', { activePack: createPack('free', 1), publishedPacks: [] }, 'active'],
  [
    'the free pack on the full tier',
    { activePack: createPack('free', 2), tier: 'full' },
    'updateAvailable',
  ],
  ['the full pack after the expiry', { activePack: createPack('full', 1) }, 'active'],
])('derives the state of a subject with %s', (_, inventory, state) => {
  expect(listGradePacks(inventory)[0].state).toBe(state);
});

test('offers missing and failed packs, but not active or running ones', () => {
  const subjects = ['mathematics', 'german', 'music', 'art'];
  const subjectPacks = listGradePacks({
    activePack: createPack('free', 1),
    publishedPacks: subjects.map((subject) => createPack('free', 1, subject)),
    downloads: {
      'german-2-free': { state: 'verifying' },
      'music-2-free': { state: 'failed', failure: 'damaged' },
    },
  });
  expect(listDownloadablePacks(subjectPacks).map(({ subject }) => subject)).toEqual([
    'music',
    'art',
  ]);
});

test.each([
  [['notDownloaded', 'notDownloaded'], true],
  [['downloading', 'notDownloaded'], false],
  [['active', 'notDownloaded'], false],
  [['active', 'failed'], true],
])('with subjects in the states %j, a speech download is needed: %s', (states, expected) => {
  const subjectPacks = states.map((state) => ({
    state,
    activePack: state === 'active' ? { hasSpeech: true } : undefined,
  }));
  expect(isSpeechDownloadNeeded(subjectPacks)).toBe(expected);
});
