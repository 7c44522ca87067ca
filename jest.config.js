const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@notifee",
  "standard-navigation",
  "color",
];

/** Screen and adapter tests run once for each platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "**/src/services/native/**/*.test.ts"],
    testPathIgnorePatterns: [
      "/node_modules/",
      ...(platform === "ios" ? ["\\.android\\.test\\."] : []),
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setUpPlatform.ts"],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

function createLogicProject(displayName, timeZone, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: "<rootDir>/test/timeZoneEnvironment.js",
    testEnvironmentOptions: { timeZone },
    testPathIgnorePatterns: ["/node_modules/", "/src/services/native/"],
    // The import prefix of tsconfig.json, which the jest-expo presets read by themselves.
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/setUpProperties.ts"],
  };
}

module.exports = {
  // The first screen test of a run also transforms React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    createLogicProject("logic", "Asia/Manila", ["**/*.test.ts"]),
    // The domain rules run again behind UTC with daylight saving, and 14 hours ahead of it.
    createLogicProject("los-angeles", "America/Los_Angeles", ["**/src/domain/**/*.test.ts"]),
    createLogicProject("kiritimati", "Pacific/Kiritimati", ["**/src/domain/**/*.test.ts"]),
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
