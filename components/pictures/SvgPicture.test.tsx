import { screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { renderWithTheme } from '@/test/renderWithTheme';

import { SvgPicture } from './SvgPicture';

const redCircleXml = '<svg viewBox="0 0 2 2"><circle r="1" fill="#ff0000"/></svg>';

test('keeps the colours of an exercise picture in calm mode', () => {
  renderWithTheme(<SvgPicture xml={redCircleXml} size={40} />, { isCalm: true });

  expect(screen.UNSAFE_getByType(Circle).props.fill).toBe('#ff0000');
});

test('mutes a decorative picture in calm mode', () => {
  renderWithTheme(<SvgPicture xml={redCircleXml} size={40} isDecorative />, { isCalm: true });

  expect(screen.UNSAFE_getByType(Circle).props.fill).toBe('#a14832');
});
