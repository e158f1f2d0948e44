import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { ThemeProvider } from './ThemeContext';

test('applies calm mode inside a nested provider', () => {
  const { result } = renderHook(useTheme, {
    wrapper: ({ children }) => (
      <ThemeProvider>
        <ThemeProvider isCalm>{children}</ThemeProvider>
      </ThemeProvider>
    ),
  });

  expect(result.current.colors.primary).toBe('#4A6B7C');
});

test('disables motion when the system setting changes while the app runs', async () => {
  const { result } = renderHook(useTheme, { wrapper: ThemeProvider });
  await waitFor(() => expect(result.current.isMotionEnabled).toBe(true));
  const [, notifyListener] = AccessibilityInfo.addEventListener.mock.lastCall;

  act(() => notifyListener(true));

  expect(result.current.isMotionEnabled).toBe(false);
});
