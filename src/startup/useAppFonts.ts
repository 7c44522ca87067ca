import ioniconsFont from "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf";
import { useFonts } from "expo-font";
import { useEffect } from "react";

import boldFont from "@/assets/fonts/Figtree-Bold.ttf";
import mediumFont from "@/assets/fonts/Figtree-Medium.ttf";
import regularFont from "@/assets/fonts/Figtree-Regular.ttf";
import semiboldFont from "@/assets/fonts/Figtree-SemiBold.ttf";
import { FONTS } from "@/src/shared/theme/tokens";

const FONT_ASSETS = {
  [FONTS.regular]: regularFont,
  [FONTS.medium]: mediumFont,
  [FONTS.semibold]: semiboldFont,
  [FONTS.bold]: boldFont,
  Ionicons: ioniconsFont,
};

/** True once loading has ended. A failure must not lock the user out, so the app then starts anyway. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);

  useEffect(() => {
    if (error) console.error("Loading the bundled fonts failed.", error);
  }, [error]);

  return isLoaded || error !== null;
}
