import { expect, test } from "@playwright/test";

import { openApp, pressControl } from "@/dev/openApp";

test("the dev entry's preview scrolls to a last sheet that fits the screen", async ({ page }) => {
  await openApp(page, "/report", { sample: "progress-50" });
  await pressControl(page, "Preview");
  const lastSheet = page.frameLocator("iframe").locator(".page", { hasText: "Page 2 of 2" });
  await expect(lastSheet).toBeVisible();

  await lastSheet.evaluate(() => window.scrollTo(10_000, 10_000));

  await expect(lastSheet).toBeInViewport({ ratio: 0.99 });
});
