import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import { ServicesContext } from '@/context/AppContext';
import { renderWithTheme } from '@/test/renderWithTheme';
import { createTestServices } from '@/test/testServices';

import { DueDateSelector } from './DueDateSelector';

function ControlledSelector() {
  const [value, setValue] = useState('2027-01-25');
  return <DueDateSelector today="2027-01-18" value={value} onChange={setValue} />;
}

function renderOnTablet() {
  Dimensions.set({ window: { width: 820, height: 1180, scale: 2, fontScale: 1 } });
  renderWithTheme(
    <ServicesContext value={createTestServices()}>
      <ControlledSelector />
    </ServicesContext>,
  );
}

test('selects a date in the inline calendar on a tablet', () => {
  renderOnTablet();

  fireEvent.press(screen.getByRole('radio', { name: 'Mittwoch, 27. Januar' }));

  expect(screen.getByRole('radio', { name: 'Mittwoch, 27. Januar' })).toBeChecked();
});

test('shows the month of a suggested date in the inline calendar', () => {
  renderOnTablet();

  fireEvent.press(screen.getByRole('radio', { name: '2 Wochen' }));

  expect(screen.getByText('Februar 2027')).toBeOnTheScreen();
});
