import type { Page } from "@playwright/test";

import type { DevOptions } from "./devOptions";
import { toLabelPattern, type ControlRole } from "./labelPattern";

/** A Wednesday afternoon. */
const DEFAULT_NOW = "2027-03-17T15:24";

/** The result is relative to the page's base URL. */
export function getAppUrl(route: string, options: DevOptions): string {
  const query = Object.entries({ now: DEFAULT_NOW, ...options })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`)
    .join("&");
  return `${route}${route.includes("?") ? "&" : "?"}${query}`;
}

/** Opens a route of the dev entry and waits for its first screen. */
export async function openApp(page: Page, route: string, options: DevOptions = {}): Promise<void> {
  await page.goto(getAppUrl(route, options));
  await page.getByRole("heading").first().waitFor();
}

export async function pressControl(
  page: Page,
  name: string | RegExp,
  role: ControlRole = "button",
): Promise<void> {
  await page.getByRole(role, { name: toLabelPattern(name) }).click();
}

/** Presses a button that opens the file picker, and picks a file with that name and content. */
export async function pickFile(
  page: Page,
  buttonName: string,
  fileName: string,
  text: string,
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, buttonName),
  ]);
  await chooser.setFiles({ name: fileName, mimeType: "text/plain", buffer: Buffer.from(text) });
}
