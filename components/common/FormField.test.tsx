import { screen, userEvent } from '@testing-library/react-native';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Platform } from 'react-native';
import { z } from 'zod';

import { renderWithTheme } from '@/test/renderWithTheme';

import { Button } from './Button';
import { FormField } from './FormField';

const schema = z.object({ name: z.string().min(1, 'Name fehlt') });

function NameForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(schema),
  });
  return (
    <>
      <FormField control={control} name="name" label="Name" />
      <Button label="Speichern" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

test('submits the typed text', async () => {
  const onSubmit = jest.fn();
  renderWithTheme(<NameForm onSubmit={onSubmit} />);
  await userEvent.type(screen.getByLabelText('Name'), '2b');

  await userEvent.press(screen.getByRole('button', { name: 'Speichern' }));

  expect(onSubmit).toHaveBeenCalledWith({ name: '2b' });
});

test('shows the validation error of its field', async () => {
  renderWithTheme(<NameForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Speichern' }));

  expect(await screen.findByRole('alert')).toHaveTextContent('Name fehlt');
});

test('announces the validation error on iOS only, which has no live regions', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  renderWithTheme(<NameForm onSubmit={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Speichern' }));
  await screen.findByRole('alert');

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.select({ ios: [['Name fehlt']], android: [] }),
  );
});
