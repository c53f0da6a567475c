import { createModelClient } from "@empanel/analysis/model/modelClient";
import { createInvoiceBilling } from "@empanel/app/services/billing";
import { createHttpBackend, type FileUpload } from "@empanel/app/services/httpBackend";
import type { HttpResponse } from "@empanel/app/services/parseApiResponse";
import type { Device, Services } from "@empanel/app/services/services";
import type { IncomingFile } from "@empanel/app/services/storage";
import axios from "axios";
import { getDocumentAsync } from "expo-document-picker";
import { LogBox } from "react-native";

import { FakeAppleButton } from "../../fakes/FakeAppleButton";
import { fakeTranscriber } from "../../samples/fakeTranscriber";
import { API_URL, CONTACT_EMAIL, FAKE_MODEL_URL } from "../settings";
import { browserDecoder } from "./browserDecoder";
import { browserSharing } from "./browserSharing";
import {
  browserDatabaseFile,
  browserKeystore,
  browserRecordingStore,
  fetchBlob,
} from "./browserStorage";
import { sampleRecorder } from "./sampleRecorder";

// In a browser, LegendList passes ScrollView's native-only properties on to a DOM element.
LogBox.ignoreLogs([/React does not recognize the/]);

const browserDevice: Device = {
  createId: () => crypto.randomUUID(),
  openSystemSettings: async () => alert("On a phone, this opens the system settings."),
  keepScreenAwake: () => () => {},
  addReconnectListener(listener) {
    addEventListener("online", listener);
    return () => removeEventListener("online", listener);
  },
};

async function uploadBlob({
  url,
  headers,
  fields,
  fileFieldName,
  fileUri,
  signal,
  onProgress,
}: FileUpload): Promise<HttpResponse> {
  const response = await axios.postForm<string>(
    url,
    { ...fields, [fileFieldName]: await fetchBlob(fileUri) },
    {
      headers,
      signal,
      responseType: "text",
      validateStatus: null,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    },
  );
  return {
    status: response.status,
    body: response.data,
    retryAfterHeader: response.headers["retry-after"] ?? null,
  };
}

async function pickFile(type: string[]): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ type, base64: false });
  return assets?.[0] ?? null;
}

export function createPreviewServices(): Services {
  const backend = createHttpBackend(API_URL, uploadBlob);
  return {
    appleSignIn: {
      Button: FakeAppleButton,
      requestCredential: async () => (await axios.post(`${API_URL}/dev/apple-credential`, {})).data,
    },
    backend,
    billing: createInvoiceBilling(backend, browserKeystore, CONTACT_EMAIL),
    databaseFile: browserDatabaseFile,
    device: browserDevice,
    keystore: browserKeystore,
    mediaDecoder: browserDecoder,
    mediaPicker: {
      pickFromFiles: () => pickFile(["audio/*", "video/*"]),
      pickFromPhotos: () => pickFile(["video/*"]),
    },
    recorder: sampleRecorder,
    recordingStore: browserRecordingStore,
    sharing: browserSharing,
    speechRecognizer: {
      checkSupport: async () => "available",
      installLanguage: async () => {},
      createTranscriber: async () => fakeTranscriber,
    },
    createModelClient: (apiKey) =>
      createModelClient({ apiKey, baseURL: FAKE_MODEL_URL, dangerouslyAllowBrowser: true }),
  };
}
