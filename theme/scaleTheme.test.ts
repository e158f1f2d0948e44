import { scaleTheme } from './scaleTheme';
import { createTheme } from './theme';

const theme = createTheme({ isDark: false, isCalm: false, isMotionReduced: false });

test('enlarges text with its line height', () => {
  expect(scaleTheme(theme, 1.5).typography.prompt).toMatchObject({ fontSize: 33, lineHeight: 45 });
});

test('enlarges spacing', () => {
  expect(scaleTheme(theme, 1.5).spacing.gutter).toBe(30);
});
