import { BarlowCondensed_500Medium } from '@expo-google-fonts/barlow-condensed/500Medium';
import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

// Importing from a package's root would bundle every weight and every icon set.
export const FONT_ASSETS = {
  BarlowCondensed_500Medium,
  BarlowCondensed_600SemiBold,
  Manrope_500Medium,
  Manrope_700Bold,
  ...MaterialCommunityIcons.font,
};
