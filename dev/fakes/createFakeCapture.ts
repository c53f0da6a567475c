import type { CaptureDevice } from "@empanel/app/services/recorder";
import type { IncomingFile } from "@empanel/app/services/storage";

const STATUS_INTERVAL_MS = 200;

/** A device that only counts time. `createFile` supplies the take when it ends. */
export function createFakeCapture(
  createFile: (durationSec: number) => IncomingFile,
): CaptureDevice {
  let isStopRequested = false;
  return {
    recordTake({ maxDurationSec, onStatus }) {
      isStopRequested = false;
      const startMs = Date.now();
      return new Promise((resolve) => {
        const timer = setInterval(() => {
          const elapsedSec = Math.min(maxDurationSec, (Date.now() - startMs) / 1000);
          onStatus({ elapsedSec, level: 0.6 + 0.3 * Math.sin(elapsedSec * 7) });
          if (!isStopRequested && elapsedSec < maxDurationSec) return;
          clearInterval(timer);
          resolve(createFile(elapsedSec));
        }, STATUS_INTERVAL_MS);
      });
    },
    stopTake() {
      isStopRequested = true;
    },
  };
}
