import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';
import { createClassResponses, createTeacherDevice } from './teacherDevice';

export async function renderTeacherMode(options = {}) {
  const device = await createTeacherDevice(options);
  await renderApp(device.services);
  return device;
}

/** Opens the screen of the class "Igelklasse". */
export async function renderClass(classOptions = {}) {
  const device = await renderTeacherMode({ responses: createClassResponses(classOptions) });
  await pressControl(/^Igelklasse/);
  await screen.findByText('K7M4XP');
  return device;
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
