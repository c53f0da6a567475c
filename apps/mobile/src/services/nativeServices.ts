import { ANTHROPIC_BASE_URL, createModelClient } from "@empanel/analysis/model/modelClient";
import { createInvoiceBilling } from "@empanel/app/services/billing";
import { createHttpBackend } from "@empanel/app/services/httpBackend";
import type { Services } from "@empanel/app/services/services";
import { fetch } from "expo/fetch";
import { Platform } from "react-native";

import { appleSignIn } from "./appleSignIn";
import { device } from "./device";
import { extractAudio } from "./media/extractAudio";
import { mediaPicker } from "./media/mediaPicker";
import { probeMedia } from "./media/probeMedia";
import { sampleFrames } from "./media/sampleFrames";
import { recorder } from "./recorder/recorder";
import { retryAfterBackground } from "./retryAfterBackground";
import { sharing } from "./sharing";
import { speechRecognizer } from "./speech/speechRecognizer";
import { databaseFile } from "./storage/databaseFile";
import { keystore } from "./storage/keystore";
import { recordingStore } from "./storage/recordingStore";
import { uploadFile } from "./uploadFile";

export function createNativeServices({
  apiUrl,
  contactEmail,
}: {
  apiUrl: string;
  contactEmail: string;
}): Services {
  const backend = createHttpBackend(apiUrl, uploadFile);
  return {
    appleSignIn: Platform.OS === "ios" ? appleSignIn : null,
    backend,
    billing: createInvoiceBilling(backend, keystore, contactEmail),
    databaseFile,
    device,
    keystore,
    mediaDecoder: {
      probeMedia: (uri) => retryAfterBackground(() => probeMedia(uri)),
      extractAudio: (uri, signal) => retryAfterBackground(() => extractAudio(uri, signal)),
      sampleFrames: (uri, timesSec, signal) =>
        retryAfterBackground(() => sampleFrames(uri, timesSec, signal)),
    },
    mediaPicker,
    recorder,
    recordingStore,
    sharing,
    speechRecognizer,
    createModelClient: (apiKey) =>
      createModelClient({ apiKey, baseURL: ANTHROPIC_BASE_URL, fetch }),
  };
}
