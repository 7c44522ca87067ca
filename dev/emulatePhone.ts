import { router } from "expo-router";
import { Appearance, BackHandler, Dimensions, type ScaledSize } from "react-native";

import type { DevOptions } from "./devOptions";
import { emulateFontScale } from "./emulateFontScale";

const MAX_PHONE_WIDTH = 430;

function addPageStyles(): void {
  const style = document.createElement("style");
  style.textContent = `
    html body { background: #8c8982 !important; }
    #root { max-width: ${MAX_PHONE_WIDTH}px; margin: 0 auto; overflow: clip; }
    input, textarea { outline: none; }
  `;
  document.head.append(style);
}

function emulateWindowSize(fontScale: number): void {
  const getBrowserSize = Dimensions.get.bind(Dimensions);
  const addBrowserListener = Dimensions.addEventListener.bind(Dimensions);
  const getPhoneSize = (): ScaledSize => {
    const size = getBrowserSize("window");
    return { ...size, width: Math.min(size.width, MAX_PHONE_WIDTH), fontScale };
  };
  Dimensions.get = getPhoneSize;
  Dimensions.addEventListener = (type, listener) =>
    addBrowserListener(type, () => listener({ window: getPhoneSize(), screen: getPhoneSize() }));
}

/** The Escape key is the Android back button. */
function emulateBackButton(): void {
  type Listener = Parameters<typeof BackHandler.addEventListener>[1];
  let listeners: Listener[] = [];
  BackHandler.addEventListener = (_, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  };
  window.addEventListener("keydown", ({ key, timeStamp }) => {
    if (key !== "Escape") return;
    const isHandled = listeners.some((listener) =>
      listener({ type: "hardwareBackPress", timeStamp }),
    );
    if (!isHandled && router.canGoBack()) router.back();
  });
}

/** Supplies the phone settings and hardware that react-native-web lacks. */
export function emulatePhone({ fontScale = 1, theme, language }: DevOptions): void {
  addPageStyles();
  if (fontScale !== 1) emulateFontScale(fontScale);
  emulateWindowSize(fontScale);
  emulateBackButton();
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme =
      scheme === "unspecified" ? (theme ?? "light dark") : scheme;
  };
  if (theme) Appearance.getColorScheme = () => theme;
  if (language) Object.defineProperty(navigator, "languages", { value: [`${language}-PH`] });
}
