module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // Drizzle's migrations are .sql files that are bundled as strings.
    plugins: [["inline-import", { extensions: [".sql"] }]],
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
