import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { WholeWordText } from './WholeWordText';

async function renderInWidth(text, width) {
  await renderWithTheme(<WholeWordText variant="exerciseBold">{text}</WholeWordText>);
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width } } });
  return screen.getByText(text);
}

test('keeps the font size when a long text has short words', async () => {
  expect(await renderInWidth('Plus und Minus mit großen Zahlen', 174)).toHaveStyle({
    fontSize: 18,
  });
});

test('reduces the font size when a word is wider than the line', async () => {
  const { style } = (await renderInWidth('Instrumentenfamilien', 174)).props;
  expect(StyleSheet.flatten(style).fontSize).toBeCloseTo(15);
});
