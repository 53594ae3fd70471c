import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_700Bold_Italic } from '@expo-google-fonts/figtree/700Bold_Italic';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';

/** One family per weight: on Android, `fontWeight` and `fontStyle` select the system font. */
export const FONT_ASSETS = {
  'figtree-regular': Figtree_400Regular,
  'figtree-italic': Figtree_400Regular_Italic,
  'figtree-semibold': Figtree_600SemiBold,
  'figtree-bold': Figtree_700Bold,
  'figtree-bold-italic': Figtree_700Bold_Italic,
  'figtree-extrabold': Figtree_800ExtraBold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
