import { execSync } from "node:child_process";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { chromium, type Browser } from "@playwright/test";
import Mustache from "mustache";

import { getChromiumLaunchOptions } from "../chromium";
import { serveDevBuild } from "../serveDevBuild";
import { GALLERY_STATES } from "./allStates";
import { openGalleryState, type GalleryState } from "./galleryState";
import { emulateScreen, GALLERY_VARIANTS, type GalleryVariant } from "./variants";

const OUTPUT_DIRECTORY = "dist/gallery";

const { values: flags } = parseArgs({
  options: {
    /** Regular expressions that select states and variants by name. */
    states: { type: "string", default: "" },
    variants: { type: "string", default: "" },
    /** A running `npm run dev`, to use instead of a new static build. */
    url: { type: "string" },
  },
});

interface Screenshot {
  state: GalleryState;
  variant: GalleryVariant;
}

async function captureScreenshot(
  browser: Browser,
  baseURL: string,
  { state, variant }: Screenshot,
): Promise<void> {
  const fileName = `${state.name}.${variant.name}.png`;
  const page = await browser.newPage({ baseURL, deviceScaleFactor: 2, locale: "en-US" });
  page.on("pageerror", (error) => console.error(`${fileName}: ${error.message}`));
  try {
    await emulateScreen(page, variant.screen);
    await openGalleryState(page, state, variant.options);
  } catch (error) {
    console.error(`${fileName} did not reach its state.`, error);
    process.exitCode = 1;
  }
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}` });
  await page.close();
}

async function captureGallery(): Promise<void> {
  const states = GALLERY_STATES.filter(({ name }) => new RegExp(flags.states).test(name));
  const variants = GALLERY_VARIANTS.filter(({ name }) => new RegExp(flags.variants).test(name));
  const queue = states.flatMap((state) => variants.map((variant) => ({ state, variant })));

  if (!flags.url) execSync("npm run export:dev", { stdio: "inherit" });
  const server = flags.url ? { url: flags.url, close: undefined } : await serveDevBuild();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  async function drainQueue(): Promise<void> {
    for (let screenshot = queue.shift(); screenshot; screenshot = queue.shift()) {
      await captureScreenshot(browser, server.url, screenshot);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
  await browser.close();
  server.close?.();

  const view = { states, variantNames: variants.map(({ name }) => name) };
  const indexPath = `${OUTPUT_DIRECTORY}/index.html`;
  writeFileSync(
    indexPath,
    Mustache.render(readFileSync("dev/gallery/index.mustache", "utf8"), view),
  );
  console.log(`${states.length} states in ${variants.length} variants: ${indexPath}`);
}

void captureGallery();
