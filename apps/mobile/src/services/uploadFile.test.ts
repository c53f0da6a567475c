import { File } from "expo-file-system";
import { beforeEach, expect, it, vi } from "vitest";

import { uploadFile } from "./uploadFile";

let task;
beforeEach(() => {
  new File("take.wav").write("audio");
  task = { uploadAsync: vi.fn(() => new Promise(() => {})), cancel: vi.fn() };
  File.prototype.createUploadTask = (_url, options) => Object.assign(task, { options });
});

function startUpload(overrides) {
  return uploadFile({
    fileUri: "take.wav",
    signal: new AbortController().signal,
    onProgress: () => {},
    ...overrides,
  });
}

it("returns the status of a non-2xx response, which the library resolves", async () => {
  task.uploadAsync.mockResolvedValue({
    status: 503,
    body: "busy",
    headers: { "Retry-After": "10" },
  });

  expect(await startUpload()).toEqual({ status: 503, body: "busy", retryAfterHeader: "10" });
});

it("refuses a missing file", async () => {
  await expect(startUpload({ fileUri: "missing.wav" })).rejects.toMatchObject({
    code: "recording_missing",
  });
});

it.each([
  [50, 1],
  [100, 0],
])(
  "on abort after %i of 100 bytes cancels the task %i times within a second",
  (bytesSent, expectedCount) => {
    const controller = new AbortController();
    void startUpload({ signal: controller.signal });
    task.options.onProgress({ bytesSent, totalBytes: 100 });

    controller.abort();
    vi.advanceTimersByTime(1000);

    expect(task.cancel).toHaveBeenCalledTimes(expectedCount);
  },
);
