const { cp } = require("node:fs/promises");
const path = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

const DRAWABLE_PATH = "app/src/main/res/drawable-xxxhdpi/notification_icon.png";

/** Adds `image`, 96 × 96 pixels, as the drawable that notifications name as their small icon. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.join(projectRoot, image), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
};
