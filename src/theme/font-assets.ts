import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

import { fontFamilies } from './typography';

/** The font file of each family. Importing per weight keeps the unused weights out of the bundle. */
export const fontAssets = {
  [fontFamilies.medium]: Manrope_500Medium,
  [fontFamilies.semiBold]: Manrope_600SemiBold,
  [fontFamilies.bold]: Manrope_700Bold,
  [fontFamilies.extraBold]: Manrope_800ExtraBold,
};
