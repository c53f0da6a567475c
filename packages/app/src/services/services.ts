import type { ModelClient } from "@empanel/analysis/model/modelClient";
import type { AppleSignInRequest } from "@empanel/shared";
import type { ComponentType } from "react";

import type { Backend } from "./backend";
import type { Billing } from "./billing";
import type { MediaDecoder, MediaPicker, SpeechRecognizer } from "./media";
import type { Recorder } from "./recorder";
import type { DatabaseFile, Keystore, RecordingStore } from "./storage";

export interface AppleSignIn {
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves with null when the user cancels. */
  requestCredential(): Promise<AppleSignInRequest | null>;
}

/** Opens the system share sheet. `fileName` includes the extension. */
export interface Sharing {
  sharePdf(html: string, fileName: string): Promise<void>;
  shareText(text: string, fileName: string): Promise<void>;
  shareFile(uri: string, fileName: string): Promise<void>;
}

export interface Device {
  createId(): string;
  openSystemSettings(): Promise<void>;
  /** Returns the function that lets the screen lock again. */
  keepScreenAwake(): () => void;
  /** Calls `listener` when the phone joins a network. Returns the function that unsubscribes. */
  addReconnectListener(listener: () => void): () => void;
}

/** Everything that touches the device or an outside service. An entry point passes these to `App`. */
export interface Services {
  /** Null where the platform does not offer it. */
  appleSignIn: AppleSignIn | null;
  backend: Backend;
  billing: Billing;
  databaseFile: DatabaseFile;
  device: Device;
  keystore: Keystore;
  mediaDecoder: MediaDecoder;
  mediaPicker: MediaPicker;
  recorder: Recorder;
  recordingStore: RecordingStore;
  sharing: Sharing;
  speechRecognizer: SpeechRecognizer;
  createModelClient(apiKey: string): ModelClient;
}
