import { createTheme } from './theme';

function buildTheme(overrides = {}) {
  return createTheme({ isDark: false, isCalm: false, isMotionReduced: false, ...overrides });
}

test.each([
  { isDark: false, isCalm: false, expected: '#FBF7EF' },
  { isDark: true, isCalm: false, expected: '#0D1F33' },
  { isDark: false, isCalm: true, expected: '#F3F1EC' },
  { isDark: true, isCalm: true, expected: '#19212A' },
])('selects the palette for isDark=$isDark and isCalm=$isCalm', ({ isDark, isCalm, expected }) => {
  expect(buildTheme({ isDark, isCalm }).colors.background).toBe(expected);
});

test('widens spacing by a quarter in calm mode', () => {
  const { spacing } = buildTheme({ isCalm: true });

  expect(spacing).toMatchObject({ xs: 5, sm: 10, md: 20, lg: 30, xl: 40, xxl: 60 });
});

test('enables motion by default', () => {
  expect(buildTheme().isMotionEnabled).toBe(true);
});

test('disables motion in calm mode', () => {
  expect(buildTheme({ isCalm: true }).isMotionEnabled).toBe(false);
});

test('disables motion when the system reduces it', () => {
  expect(buildTheme({ isMotionReduced: true }).isMotionEnabled).toBe(false);
});
