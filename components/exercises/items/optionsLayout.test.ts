import { createItems } from '@/test/factories';

import { createOptionsLayout } from './optionsLayout';

const OPTIONS = {
  width: 350,
  windowLength: 800,
  fontScale: 1,
  gap: 12,
  isDense: false,
  hasCheckboxes: false,
};

function createThreeOptions(fields) {
  return ['a', 'b', 'c'].map((value) => ({ value, ...fields }));
}

test('enlarges pictures without text', () => {
  const layout = createOptionsLayout(createThreeOptions({ picture: 'sun' }), OPTIONS);
  expect(layout).toMatchObject({ columnCount: 2, pictureSize: 112 });
});

test('sets three swatches in one row', () => {
  const figure = { type: 'swatches', swatches: [{ label: 'Gelb', hex: '#FDE021' }] };
  expect(createOptionsLayout(createThreeOptions({ figure }), OPTIONS).columnCount).toBe(3);
});

test('gives a staff with five notes the whole width', () => {
  const figure = { type: 'staff', notes: 'x/8 x/8 x x x' };
  expect(createOptionsLayout(createThreeOptions({ figure }), OPTIONS).columnCount).toBe(1);
});

test('sets four numbers in one row when dense', () => {
  const layout = createOptionsLayout(createItems('1', '2', '3', '4'), {
    ...OPTIONS,
    isDense: true,
  });
  expect(layout.columnCount).toBe(4);
});

test('puts speakers beside short words when dense', () => {
  const options = createItems('nördlich', 'östlich', 'südlich', 'westlich');
  const layout = createOptionsLayout(options, { ...OPTIONS, isDense: true, controlWidth: 36 });
  expect(layout).toMatchObject({ columnCount: 2, orientation: 'row' });
});
