import { existsSync } from "node:fs";
import path from "node:path";

import { runExpo } from "@/scripts/runExpo";
import { LANGUAGE_SETTINGS } from "@/src/domain/types";
import { BRAND_COLORS, PALETTES } from "@/src/shared/theme/colors";
import { FONTS } from "@/src/shared/theme/tokens";

/** Returns the native files' contents after every config plugin has run. */
function introspectConfig(variant: "development" | "release") {
  const config = JSON.parse(runExpo(["config", "--type", "introspect", "--json"], variant));
  const { android, ios } = config._internal.modResults;
  return { android, ios, identifiers: [config.android.package, config.ios.bundleIdentifier] };
}

const release = introspectConfig("release");
const development = introspectConfig("development");

/** "blocked" permissions are also removed from the libraries' manifests when Gradle merges them. */
function listPermissions({ android }: typeof release, state: "requested" | "blocked") {
  const elements: { $: Record<string, string> }[] = android.manifest.manifest["uses-permission"];
  return elements
    .filter(({ $ }) => ($["tools:node"] === "remove" ? "blocked" : "requested") === state)
    .map(({ $ }) => $["android:name"]?.replace("android.permission.", ""));
}

describe("the release variant", () => {
  it.each([
    "INTERNET",
    "ACCESS_NETWORK_STATE",
    "ACCESS_NOTIFICATION_POLICY",
    "BROADCAST_CLOSE_SYSTEM_DIALOGS",
    "FOREGROUND_SERVICE",
    "READ_EXTERNAL_STORAGE",
    "SCHEDULE_EXACT_ALARM",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ])("blocks the %s permission", (permission) => {
    expect(listPermissions(release, "blocked")).toContain(permission);
  });

  it("requests only VIBRATE in its own manifest", () => {
    expect(listPermissions(release, "requested")).toEqual(["VIBRATE"]);
  });

  it("turns off Android's cloud backup", () => {
    expect(release.android.manifest.manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  it("points Gradle at the directory that holds Notifee's core library", () => {
    const properties: { key?: string; value: string }[] = release.android.gradleProperties;
    const property = properties.find(({ key }) => key === "android.extraMavenRepos");
    const [{ url }] = JSON.parse(property?.value ?? "[]");

    expect(existsSync(path.join("android/app", url, "app/notifee/core"))).toBe(true);
  });

  it("embeds a file for each font family", () => {
    const fileNames = [...Object.values(FONTS), "Ionicons"].map((family) => `${family}.ttf`);

    expect(new Set(release.ios.infoPlist.UIAppFonts)).toEqual(new Set(fileNames));
  });

  it("declares each language that Settings offers", () => {
    const languages = LANGUAGE_SETTINGS.filter((setting) => setting !== "system");

    expect(release.ios.infoPlist.CFBundleLocalizations).toEqual(languages);
  });

  it.each([
    ["colors", "iconBackground", BRAND_COLORS.green],
    ["colors", "splashscreen_background", PALETTES.light.screenBackground],
    ["colorsNight", "splashscreen_background", PALETTES.dark.screenBackground],
  ])("has the theme's value in %s for %s", (resourceFile, name, expected) => {
    expect(release.android[resourceFile].resources.color).toContainEqual({
      $: { name },
      _: expected,
    });
  });
});

describe("the development variant", () => {
  it("keeps the INTERNET permission", () => {
    expect(listPermissions(development, "requested")).toContain("INTERNET");
  });

  it("installs beside the release variant", () => {
    expect(release.identifiers).toEqual(["app.sanay.logbook", "app.sanay.logbook"]);
    expect(development.identifiers).toEqual(["app.sanay.logbook.dev", "app.sanay.logbook.dev"]);
  });
});
