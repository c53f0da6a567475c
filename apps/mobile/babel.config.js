module.exports = {
  presets: ["babel-preset-expo"],
  plugins: [
    // Bundles the SQLite migrations as strings.
    ["inline-import", { extensions: [".sql"] }],
    ["react-native-unistyles/plugin", { root: "src", autoProcessPaths: ["packages/app/src"] }],
  ],
};
