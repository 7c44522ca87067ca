import { useWindowDimensions } from "react-native";

import { CAPPED_FONT_SCALE } from "../theme/tokens";

/** True when the font size setting is so large that side-by-side controls should be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= CAPPED_FONT_SCALE;
}
