import type { Page } from "@playwright/test";

import type { DevOptions } from "../devOptions";

interface PhoneScreen {
  width: number;
  height: number;
  insets: { top: number; bottom: number };
}

export interface GalleryVariant {
  name: string;
  screen: PhoneScreen;
  options: DevOptions;
}

const SMALL_SCREEN = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const MEDIUM_SCREEN = { width: 390, height: 844, insets: { top: 47, bottom: 24 } };
const LARGE_SCREEN = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };

export const GALLERY_VARIANTS: GalleryVariant[] = [
  { name: "light", screen: MEDIUM_SCREEN, options: { theme: "light" } },
  { name: "dark", screen: MEDIUM_SCREEN, options: { theme: "dark" } },
  { name: "small", screen: SMALL_SCREEN, options: { theme: "light" } },
  { name: "large", screen: LARGE_SCREEN, options: { theme: "dark" } },
  { name: "font-200", screen: MEDIUM_SCREEN, options: { theme: "light", fontScale: 2 } },
];

export async function emulateScreen(
  page: Page,
  { width, height, insets }: PhoneScreen,
): Promise<void> {
  await page.setViewportSize({ width, height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
}
