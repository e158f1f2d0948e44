import { createItems } from '@/test/factories';

import { createPairsLayout } from './pairsLayout';

const OPTIONS = { width: 298, fontScale: 1, maxPictureSize: 68 };

test('sets capitals with pictures and small letters without at one large size', () => {
  const capitals = createItems('O', 'S').map((item) => ({ ...item, picture: 'sun' }));
  const layouts = createPairsLayout(capitals, createItems('o', 's'), OPTIONS);
  expect(layouts).toMatchObject([{ fontSize: 40 }, { fontSize: 40 }]);
});

test('sets both columns at the smaller font size', () => {
  const layouts = createPairsLayout(
    createItems('hell'),
    createItems('dunkel wie die Nacht'),
    OPTIONS,
  );
  expect(layouts).toMatchObject([{ fontSize: 18 }, { fontSize: 18 }]);
});

test('puts all speakers above the text when one column has no room beside it', () => {
  const layouts = createPairsLayout(createItems('Fledermaus'), createItems('Igel'), {
    ...OPTIONS,
    controlWidth: 36,
  });
  expect(layouts).toMatchObject([{ orientation: 'tile' }, { orientation: 'tile' }]);
});

test('gives a long word more width than a sentence that can wrap', () => {
  const layouts = createPairsLayout(
    createItems('Brustschwimmen'),
    createItems('Die Arme und die Beine malen einen Kreis.'),
    OPTIONS,
  );
  expect(layouts).toMatchObject([{ cardWidth: 178 }, { cardWidth: 120 }]);
});
