import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 385;
const SHORT_HEIGHT = 700;

interface ScreenFit {
  /** A line holds less text than on a 390-point screen at the default font size. */
  isNarrow: boolean;
  /** Pictures should shrink, so that the content under them stays in view. */
  isShort: boolean;
}

export function useScreenFit(): ScreenFit {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
