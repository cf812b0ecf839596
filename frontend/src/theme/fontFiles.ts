import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';

export const FONT_FILES = {
  Fraunces_600SemiBold,
  NotoSansBengali_400Regular,
  NotoSansBengali_600SemiBold,
};
