import { createItems } from '@/test/factories';

import { createCardLayout, createLowCardLayout } from './cardLayout';

const OPTIONS = { width: 134, fontScale: 1, maxPictureSize: 84, textScale: 0.8 };

test('shrinks a word by up to textScale to keep its speaker beside it', () => {
  const options = { ...OPTIONS, controlWidth: 36 };
  expect(createLowCardLayout(createItems('Pronomen'), options).orientation).toBe('row');
});

test('keeps the caption of a picture small when text may shrink', () => {
  const items = [{ value: 'Hund', text: 'Hund', picture: 'dog' }];
  expect(createCardLayout(items, 'tile', OPTIONS).fontSize).toBe(18);
});
