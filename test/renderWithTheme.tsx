import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/context/ThemeContext';

export function renderWithTheme(element, { isCalm = false } = {}) {
  return render(element, {
    wrapper: ({ children }) => <ThemeProvider isCalm={isCalm}>{children}</ThemeProvider>,
  });
}
