import path from "node:path";

import { chromium } from "@playwright/test";

import { getChromiumLaunchOptions } from "@/dev/chromium";
import { BRAND_COLORS } from "@/src/shared/theme/colors";
import { LOGO_SHAPE } from "@/src/shared/theme/logoShape";

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");

interface LogoImage {
  sizePixels: number;
  /** The ring's outer diameter, as a fraction of the image's width. */
  ringFraction: number;
  /** The shape of the green background. */
  tile: "square" | "rounded" | "none";
}

const IMAGES: Record<string, LogoImage> = {
  "icon.png": { sizePixels: 1024, ringFraction: 0.625, tile: "square" },
  // A launcher shows the central two thirds. This is also the monochrome layer.
  "adaptive-icon.png": { sizePixels: 1024, ringFraction: 0.42, tile: "none" },
  "splash-icon.png": { sizePixels: 512, ringFraction: 0.625, tile: "rounded" },
  // 24 dp at xxxhdpi. Android uses only its alpha channel.
  "notification-icon.png": { sizePixels: 96, ringFraction: 0.9, tile: "none" },
};

const TILE_STYLES = {
  square: `background: ${BRAND_COLORS.green}`,
  rounded: `background: ${BRAND_COLORS.green}; border-radius: 28%`,
  none: "",
};

function renderLogoHtml({ ringFraction, tile }: LogoImage): string {
  const { ringRadius, ringWidth, trackOpacity, arcPath, checkWidth, checkPath } = LOGO_SHAPE;
  const viewSize = (2 * ringRadius + ringWidth) / ringFraction;
  const viewOrigin = 50 - viewSize / 2;
  return `<body style="margin: 0">
    <svg viewBox="${viewOrigin} ${viewOrigin} ${viewSize} ${viewSize}"
      style="display: block; ${TILE_STYLES[tile]}"
      fill="none" stroke="${BRAND_COLORS.onGreen}" stroke-linecap="round" stroke-linejoin="round">
      <circle cx="50" cy="50" r="${ringRadius}" stroke-width="${ringWidth}" opacity="${trackOpacity}" />
      <path d="${arcPath}" stroke-width="${ringWidth}" />
      <path d="${checkPath}" stroke-width="${checkWidth}" />
    </svg>
  </body>`;
}

async function generateImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const [fileName, image] of Object.entries(IMAGES)) {
    await page.setViewportSize({ width: image.sizePixels, height: image.sizePixels });
    await page.setContent(renderLogoHtml(image));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void generateImages();
