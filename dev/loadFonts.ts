import ioniconsFont from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { loadAsync } from "expo-font";

import boldFont from "@/assets/fonts/Figtree-Bold.ttf";
import mediumFont from "@/assets/fonts/Figtree-Medium.ttf";
import regularFont from "@/assets/fonts/Figtree-Regular.ttf";
import semiboldFont from "@/assets/fonts/Figtree-SemiBold.ttf";
import { FONTS } from "@/src/shared/theme/tokens";

/** Loads the fonts that app.config.ts embeds in a phone build. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONTS.regular]: regularFont,
    [FONTS.medium]: mediumFont,
    [FONTS.semibold]: semiboldFont,
    [FONTS.bold]: boldFont,
    Ionicons: ioniconsFont,
  });
}
