import { createInvoiceBilling } from "@empanel/app/services/billing";
import type { MediaPicker, SpeechRecognizer, SpeechSupport } from "@empanel/app/services/media";
import type {
  CaptureViewProps,
  Recorder,
  RecorderPermission,
} from "@empanel/app/services/recorder";
import type { AppleSignIn, Device, Services, Sharing } from "@empanel/app/services/services";
import type { IncomingFile, Keystore, SecretName } from "@empanel/app/services/storage";
import { CodedError } from "@empanel/shared";
import { type ComponentType, useEffect } from "react";

import { SUBSCRIBED_ACCOUNT } from "../fixtures/accounts";
import { FakeMessagesApi } from "../model/FakeMessagesApi";
import { fakeTranscriber } from "../samples/fakeTranscriber";
import { createFakeCapture } from "./createFakeCapture";
import { createMemoryDatabaseFile } from "./createMemoryDatabaseFile";
import { FakeBackend } from "./FakeBackend";
import { FakeBilling } from "./FakeBilling";
import { FakeMediaStore } from "./FakeMediaStore";

function createFakeCaptureView(mediaStore: FakeMediaStore): ComponentType<CaptureViewProps> {
  return function FakeCaptureView({ kind, onReady }) {
    useEffect(() => {
      onReady(
        createFakeCapture((durationSec) =>
          mediaStore.addFile("recorder/take.mp4", { kind, durationSec }),
        ),
      );
    }, [kind, onReady]);
    return null;
  };
}

/** Every service in memory, for tests. Starting the app twice on one `FakePhone` is a restart. */
export class FakePhone implements Services {
  pickedFile: IncomingFile | null = null;
  missingPermission: RecorderPermission | null = null;
  speechSupport: SpeechSupport = "available";
  screenWakeLockCount = 0;
  readonly secrets = new Map<SecretName, string>();
  readonly sharedFiles: { fileName: string; content: string }[] = [];
  readonly messagesApi = new FakeMessagesApi();
  private readonly reconnectListeners = new Set<() => void>();

  appleSignIn: AppleSignIn | null = null;
  readonly backend = new FakeBackend();
  readonly databaseFile = createMemoryDatabaseFile();
  readonly recordingStore = new FakeMediaStore();
  readonly mediaDecoder = this.recordingStore;
  readonly createModelClient: Services["createModelClient"] = (apiKey) =>
    this.messagesApi.createClient(apiKey);

  readonly keystore: Keystore = {
    getSecret: async (name) => this.secrets.get(name) ?? null,
    setSecret: async (name, value) => void this.secrets.set(name, value),
    deleteSecret: async (name) => void this.secrets.delete(name),
  };

  readonly billing = new FakeBilling(
    createInvoiceBilling(this.backend, this.keystore, "billing@empanel.example"),
    async ({ plan, expiresAt }) => {
      this.backend.account = {
        ...SUBSCRIBED_ACCOUNT,
        plan,
        expiresAt: expiresAt.toISOString(),
        isLapsed: expiresAt < new Date(),
      };
    },
  );

  readonly device: Device = {
    createId: () => crypto.randomUUID(),
    openSystemSettings: async () => {},
    keepScreenAwake: () => {
      this.screenWakeLockCount++;
      return () => this.screenWakeLockCount--;
    },
    addReconnectListener: (listener) => {
      this.reconnectListeners.add(listener);
      return () => this.reconnectListeners.delete(listener);
    },
  };

  readonly mediaPicker: MediaPicker = {
    pickFromFiles: async () => this.pickedFile,
    pickFromPhotos: async () => this.pickedFile,
  };

  readonly recorder: Recorder = {
    checkPermissions: async () => this.missingPermission,
    requestPermissions: async () => this.missingPermission,
    CaptureView: createFakeCaptureView(this.recordingStore),
  };

  readonly sharing: Sharing = {
    sharePdf: async (content, fileName) => void this.sharedFiles.push({ fileName, content }),
    shareText: async (content, fileName) => void this.sharedFiles.push({ fileName, content }),
    shareFile: async (content, fileName) => void this.sharedFiles.push({ fileName, content }),
  };

  readonly speechRecognizer: SpeechRecognizer = {
    checkSupport: async () => this.speechSupport,
    installLanguage: async () => {
      this.speechSupport = "available";
    },
    createTranscriber: async () => {
      if (this.speechSupport !== "available")
        throw new CodedError(this.speechSupport, `speechSupport is ${this.speechSupport}`);
      return fakeTranscriber;
    },
  };

  disconnectNetwork(): void {
    this.backend.failure = new CodedError("network_unreachable", "the fake phone is offline");
  }

  reconnectNetwork(): void {
    this.backend.failure = null;
    for (const listener of this.reconnectListeners) listener();
  }
}
