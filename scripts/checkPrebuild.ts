// Generates both native projects in a temporary directory, which needs no native SDK.
import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "./runExpo";

const INPUT_PATHS = ["app.config.ts", "package.json", "assets", "plugins"];

const EXPECTED_FILES = [
  "android/app/src/main/assets/fonts/Figtree-Regular.ttf",
  "android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png",
  "android/app/src/main/res/drawable-xxxhdpi/notification_icon.png",
  "android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp",
  "android/app/src/main/res/xml/locales_config.xml",
  "ios/Sanay/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
  "ios/Sanay/Images.xcassets/SplashScreenLogo.imageset/dark_image@3x.png",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "sanay-prebuild-"));
const toProjectPath = (relativePath: string): string => path.join(projectDirectory, relativePath);

try {
  for (const input of INPUT_PATHS) cpSync(input, toProjectPath(input), { recursive: true });
  symlinkSync(path.resolve("node_modules"), toProjectPath("node_modules"), "junction");

  runExpo(["prebuild", projectDirectory, "--no-install"], "release");

  const missingFiles = EXPECTED_FILES.filter((file) => !existsSync(toProjectPath(file)));
  assert(missingFiles.length === 0, `expo prebuild did not generate ${missingFiles.join(", ")}.`);
} finally {
  rmSync(projectDirectory, { recursive: true });
}
