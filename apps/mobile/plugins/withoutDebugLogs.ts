import { type ConfigPlugin, withAppBuildGradle, withPlugins } from "expo/config-plugins";

const LOG_REMOVAL_RULE =
  "-assumenosideeffects class android.util.Log { public static int d(...); }";

/** The template's default rule file has `-dontoptimize`, which disables `LOG_REMOVAL_RULE`. */
const withOptimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    modResults.contents = modResults.contents.replace(
      "proguard-android.txt",
      "proguard-android-optimize.txt",
    );
    return gradleConfig;
  });

/** Removes `Log.d` from Android release builds, because expo-speech-recognition logs transcripts. */
const withoutDebugLogs: ConfigPlugin = (config) =>
  withPlugins(config, [
    [
      "expo-build-properties",
      { android: { enableMinifyInReleaseBuilds: true, extraProguardRules: LOG_REMOVAL_RULE } },
    ],
    withOptimization,
  ]);

export default withoutDebugLogs;
