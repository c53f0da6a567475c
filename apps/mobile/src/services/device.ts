import type { Device } from "@empanel/app/services/services";
import NetInfo from "@react-native-community/netinfo";
import { randomUUID } from "expo-crypto";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";

// By default netinfo polls a Google URL on iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const device: Device = {
  createId: randomUUID,
  openSystemSettings: openSettings,

  keepScreenAwake() {
    const tag = randomUUID();
    // Both calls reject on Android when no activity exists, and then there is no screen to hold.
    const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
    return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
  },

  addReconnectListener(listener) {
    // netinfo reports the current state on subscription, which is not a reconnection.
    let wasConnected = true;
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && !wasConnected) listener();
      wasConnected = isConnected !== false;
    });
  },
};
