import { AppState } from "react-native";

function waitForForeground(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * The system interrupts decoders and recognizers in the background. A task that fails after the app
 * entered the background is therefore repeated in the foreground instead of reported.
 */
export async function retryAfterBackground<Result>(
  runTask: () => Promise<Result>,
): Promise<Result> {
  let hasEnteredBackground = AppState.currentState === "background";
  const subscription = AppState.addEventListener("change", (state) => {
    hasEnteredBackground ||= state === "background";
  });
  try {
    return await runTask().finally(() => subscription.remove());
  } catch (error) {
    if (!hasEnteredBackground) throw error;
    if (AppState.currentState !== "active") await waitForForeground();
    return retryAfterBackground(runTask);
  }
}
