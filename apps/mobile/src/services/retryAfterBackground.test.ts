import { AppState } from "react-native";
import { expect, it, vi } from "vitest";

import { retryAfterBackground } from "./retryAfterBackground";

function createTaskThatFailsOnce() {
  return vi.fn(async () => AppState.currentState).mockRejectedValueOnce(new Error("interrupted"));
}

it("reports a failure in the foreground", async () => {
  AppState.currentState = "active";

  await expect(retryAfterBackground(createTaskThatFailsOnce())).rejects.toThrow("interrupted");
});

it("repeats a task that failed in the background once the app is active", async () => {
  AppState.currentState = "background";
  const stateDuringRetry = retryAfterBackground(createTaskThatFailsOnce());
  await vi.advanceTimersByTimeAsync(0);

  AppState.currentState = "active";
  AppState.addEventListener.mock.lastCall[1]("active");

  expect(await stateDuringRetry).toBe("active");
});
