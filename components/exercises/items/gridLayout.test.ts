import { createItems } from '@/test/factories';

import { createGridLayout, createLowGridLayout } from './gridLayout';

const OPTIONS = { width: 350, fontScale: 1, gap: 12, maxPictureSize: 84 };

test('sets numbers as large tiles', () => {
  expect(createGridLayout(createItems('11', '12', '13'), [3], OPTIONS)).toMatchObject({
    columnCount: 3,
    textVariant: 'numeral',
  });
});

test('sets sentences as rows', () => {
  const items = createItems('Ich warte, bis die Ampel grün ist.', 'Ich laufe los.');
  expect(createGridLayout(items, [2], OPTIONS).orientation).toBe('row');
});

test('uses fewer columns rather than breaking a word', () => {
  const items = createItems('Fledermaus', 'Igel', 'Reh', 'Fuchs', 'Hase', 'Dachs');
  expect(createGridLayout(items, [3, 2], OPTIONS).columnCount).toBe(2);
});

test('gives "Sachunterricht" the whole row at width 320 with 200% text', () => {
  const items = createItems('Sachunterricht', 'Sport').map((item) => ({
    ...item,
    picture: 'books',
  }));
  expect(createGridLayout(items, [2], { ...OPTIONS, width: 280, fontScale: 2 })).toMatchObject({
    columnCount: 1,
    isPictureAboveText: true,
    fontSize: 22,
  });
});

describe('createLowGridLayout at width 296', () => {
  const options = { ...OPTIONS, width: 296, gap: 8, controlWidth: 36 };

  test('sets five digits in one row', () => {
    expect(createLowGridLayout(createItems(...'70412'), options).columnCount).toBe(5);
  });

  test('sets three long words with speakers as rows', () => {
    const items = createItems('Kinderwagen', 'Wiege', 'Krippe');
    expect(createLowGridLayout(items, options).columnCount).toBe(1);
  });
});
