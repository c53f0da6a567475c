import { useMutation } from "@tanstack/react-query";
import { impactAsync } from "expo-haptics";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import type { CaptureDevice, TakeStatus } from "../services/recorder";
import type { DraftInput } from "../state/library/analyses";
import { saveTake } from "../state/library/drafts";
import { useRuntime } from "./useRuntime";

export interface Take extends TakeStatus {
  isDeviceReady: boolean;
  /** True from the start of the take until it is saved. */
  isActive: boolean;
  /** Set once the take is saved. */
  draftId: string | undefined;
  /** False when the take ended at the limit or by an interruption. */
  isStoppedByUser: boolean;
  error: Error | null;
  setDevice: (device: CaptureDevice | null) => void;
  startTake: (maxDurationSec: number) => void;
  stopTake: () => void;
}

const INITIAL_STATUS: TakeStatus = { elapsedSec: 0, level: 0 };

/** Records one take and saves it as a draft, however it ends. */
export function useTake(input: DraftInput): Take {
  const runtime = useRuntime();
  const [device, setDevice] = useState<CaptureDevice | null>(null);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const [isStoppedByUser, setIsStoppedByUser] = useState(false);

  const takeMutation = useMutation({
    mutationFn({
      captureDevice,
      maxDurationSec,
    }: {
      captureDevice: CaptureDevice;
      maxDurationSec: number;
    }) {
      const allowScreenLock = runtime.services.device.keepScreenAwake();
      return captureDevice
        .recordTake({ maxDurationSec, onStatus: setStatus })
        .then((file) => saveTake(runtime, input, file))
        .finally(allowScreenLock);
    },
    mutationKey: ["take"],
    onSuccess: () => runtime.userStore.updatePreferences({ pendingTake: null }),
  });

  function startTake(maxDurationSec: number): void {
    // `takeMutation.isPending` lags by a render, so it would let a double tap start two takes.
    if (!device || runtime.queryClient.isMutating({ mutationKey: ["take"] }) > 0) return;
    void impactAsync();
    setStatus(INITIAL_STATUS);
    setIsStoppedByUser(false);
    takeMutation.mutate({ captureDevice: device, maxDurationSec });
  }

  function stopTake(): void {
    void impactAsync();
    setIsStoppedByUser(true);
    device?.stopTake();
  }

  // Leaving would unmount the camera and lose the take, so going back ends and saves it instead.
  usePreventRemove(takeMutation.isPending, stopTake);

  return {
    ...status,
    isDeviceReady: device !== null,
    isActive: takeMutation.isPending,
    draftId: takeMutation.data,
    isStoppedByUser,
    error: takeMutation.error,
    setDevice,
    startTake,
    stopTake,
  };
}
