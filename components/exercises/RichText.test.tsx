import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '@/test/renderWithTheme';

import { RichText } from './RichText';

test('sets bold markup in Andika Bold', () => {
  renderWithTheme(<RichText markup="Er hält **Winterschlaf**." />);

  expect(screen.getByText('Winterschlaf')).toHaveStyle({ fontFamily: 'Andika_700Bold' });
});

test('highlights bold markup in a variant that is bold already', () => {
  renderWithTheme(<RichText variant="prompt" markup="Was passt **nicht**?" />);

  expect(screen.getByText('nicht')).toHaveStyle({ backgroundColor: '#DDF0F1' });
});

test('marks an English span with its language', () => {
  renderWithTheme(<RichText markup="Was heißt <<dog>>?" />);

  expect(screen.getByText('dog')).toHaveProp('accessibilityLanguage', 'en');
});

test('colours an English word in a German sentence', () => {
  renderWithTheme(<RichText markup="<<Red>> ist Rot." />);

  expect(screen.getByText('Red')).toHaveStyle({ color: '#6247B5', fontFamily: 'Andika_700Bold' });
});

test('does not colour a text that is all English', () => {
  renderWithTheme(<RichText markup="<<It is red>>." />);

  expect(screen.getByText('It is red')).not.toHaveStyle({ color: '#6247B5' });
});

test('displays the shown half of a pronunciation override', () => {
  renderWithTheme(<RichText markup="Hörst du ((M|mmm))?" />);

  expect(screen.getByText('Hörst du M?')).toBeOnTheScreen();
});

test('names a gap for screen readers', () => {
  renderWithTheme(<RichText markup="Der Hun_ bellt." />);

  expect(screen.getByText('Der Hun___ bellt.')).toHaveAccessibleName('Der Hun Lücke bellt.');
});
