const mobileConfig = require("@empanel/mobile/app.json");

// Asset and plugin paths are relative, so they are redirected to the mobile project.
const { expo } = JSON.parse(JSON.stringify(mobileConfig).replaceAll('"./', '"../apps/mobile/'));
const bundleId = "app.empanel.development";

module.exports = {
  ...expo,
  name: "Empanel Dev",
  scheme: "empanel-dev",
  platforms: [...expo.platforms, "web"],
  ios: { ...expo.ios, bundleIdentifier: bundleId },
  android: { ...expo.android, package: bundleId },
  web: { output: "single", favicon: expo.icon },
  experiments: { ...expo.experiments, typedRoutes: false },
};
