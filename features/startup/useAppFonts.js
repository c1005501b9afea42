import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { FONT_FAMILIES } from '../../utils/tokens';

const FONTS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.bold]: Inter_600SemiBold,
  [FONT_FAMILIES.mono]: JetBrainsMono_500Medium,
  ...MaterialCommunityIcons.font,
};

/** Returns whether loading has ended. After a failure the app runs in the system font. */
const useAppFonts = () => {
  const [isLoaded, error] = useFonts(FONTS);
  return isLoaded || error !== null;
};

export default useAppFonts;
