import { createSlug } from './slug';

describe('createSlug', () => {
  test.each([
    ['Große Bären!', 'grosse-baeren'],
    ['38-7', '38-7'],
    ['3+4', '3-plus-4'],
    ['3·4', '3-mal-4'],
  ])('turns "%s" into "%s"', (text, expected) => {
    expect(createSlug(text)).toBe(expected);
  });

  test('shortens a long text to 100 characters', () => {
    expect(createSlug('a'.repeat(150))).toHaveLength(100);
  });

  test('keeps long texts distinct that differ only at the end', () => {
    expect(createSlug(`${'a'.repeat(150)}1`)).not.toBe(createSlug(`${'a'.repeat(150)}2`));
  });
});
