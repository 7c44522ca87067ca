import { defineConfig } from "@playwright/test";

import { getChromiumLaunchOptions } from "./dev/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  globalSetup: "./test/browser/startServer.ts",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    baseURL: process.env.DEV_BUILD_URL,
    launchOptions: getChromiumLaunchOptions(),
    locale: "en-US",
    timezoneId: "Asia/Manila",
    viewport: { width: 390, height: 844 },
  },
});
