import assert from "node:assert/strict";

import { listBundledModules, measureAndroidExport } from "./phoneExport";

const MAX_ANDROID_BYTES = 7_300_000;
const TOOLING_MODULE = /^\/(dev|test|scripts|src\/.*__tests__|node_modules\/sql\.js)\//;

for (const platform of ["android", "ios"] as const) {
  const modules = listBundledModules(platform);
  // Also confirms that the source map's paths have the form that TOOLING_MODULE expects.
  assert(modules.includes("/index.tsx"), `The ${platform} source map does not list /index.tsx.`);

  const toolingModules = modules.filter((modulePath) => TOOLING_MODULE.test(modulePath));
  assert(toolingModules.length === 0, `The ${platform} bundle has ${toolingModules.join(", ")}.`);
}

const { bytecodeBytes, assetBytes } = measureAndroidExport();
const totalBytes = bytecodeBytes + assetBytes;
console.log(
  `Android: ${bytecodeBytes} bytes of bytecode + ${assetBytes} of assets = ${totalBytes}`,
);
assert(totalBytes <= MAX_ANDROID_BYTES, `The Android export exceeds ${MAX_ANDROID_BYTES} bytes.`);
