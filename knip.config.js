module.exports = {
  entry: [
    "metro.config.js",
    "dev/index.tsx",
    "dev/*.config.js",
    "dev/benchmark/*Benchmark.ts",
    "plugins/*",
  ],
  // A type in an exported function's signature may be exported with it.
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreDependencies: [
    // Named in babel.config.js, which knip reads only when Babel itself is a direct dependency.
    "babel-plugin-inline-import",
    "babel-preset-expo",
    // Installed with Jest, whose version it must match.
    "jest-environment-node",
    // Knip assumes that every Expo app has over-the-air updates.
    "expo-updates",
  ],
};
