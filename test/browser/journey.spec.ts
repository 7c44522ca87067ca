import { readFile } from "node:fs/promises";

import { expect, test, type Page } from "@playwright/test";

import { pressControls } from "@/dev/gallery/galleryState";
import { openApp, pickFile, pressControl } from "@/dev/openApp";

async function completeOnboarding(page: Page) {
  await openApp(page, "/");
  await page.getByLabel("Your name").fill("Test Trainee");
  await page.getByLabel("Required hours").fill("486");
  await pressControl(page, "Continue");
  await pressControl(page, "Start tracking");
}

async function expectLoggedHours(page: Page, hours: number) {
  await expect(
    page.getByRole("img", { name: new RegExp(`^${hours} of 486 hours logged`) }),
  ).toBeVisible();
}

test("a trainee goes from a fresh install to the final report and a new phone", async ({
  page,
}) => {
  await test.step("log today, which survives a reload", async () => {
    await completeOnboarding(page);
    await pressControl(page, "Log today");
    await pressControl(page, "Save");
    await expectLoggedHours(page, 8);
    await openApp(page, "/");
    await expectLoggedHours(page, 8);
  });

  await test.step("fill in the twelve weeks before, which reaches the target", async () => {
    await pressControls(
      "Already started?",
      "From",
      "Previous month",
      "Previous month",
      "Previous month",
      "Wednesday, December 23",
      "Save",
    )(page);
    await expect(page.getByText("You did it, Test.")).toBeVisible();
  });

  await test.step("preview the report", async () => {
    await pressControls("Create final report", "Preview")(page);
    const report = page.frameLocator("iframe").locator("body");
    await expect(report).toContainText("Test Trainee");
    await expect(report).toContainText("488h");
  });

  await test.step("move the backup to a new phone", async () => {
    await openApp(page, "/backup");
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      pressControl(page, "Share backup"),
    ]);
    const backupText = await readFile(await download.path(), "utf8");
    await page.evaluate(() => localStorage.clear());
    await openApp(page, "/");
    await pressControl(page, "Restore from backup");
    await pickFile(page, "Choose a backup file", download.suggestedFilename(), backupText);
    await pressControl(page, "Restore");
    await expectLoggedHours(page, 488);
  });
});
