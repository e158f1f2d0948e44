import Andika_400Regular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import Andika_700Bold from '@expo-google-fonts/andika/Andika_700Bold.ttf';
import { AtkinsonHyperlegible_400Regular } from '@expo-google-fonts/atkinson-hyperlegible/400Regular';
import { AtkinsonHyperlegible_700Bold } from '@expo-google-fonts/atkinson-hyperlegible/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';

/** Imported per weight and per icon set, because a package's index bundles all of its fonts. */
export const FONT_SOURCES: Record<string, FontSource> = {
  Andika_400Regular,
  Andika_700Bold,
  AtkinsonHyperlegible_400Regular,
  AtkinsonHyperlegible_700Bold,
  ...Ionicons.font,
};
