import { execFileSync } from "node:child_process";

/** Runs Expo CLI offline and without prompts. Returns its standard output, or throws if it fails. */
export function runExpo(cliArguments: string[], variant: "development" | "release"): string {
  return execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...cliArguments], {
    env: { ...process.env, APP_VARIANT: variant, CI: "1", EXPO_OFFLINE: "1" },
    encoding: "utf8",
  });
}
