import { accountSchema, CodedError, jobStatusSchema, sessionSchema } from "@empanel/shared";
import axios, { AxiosError, type AxiosRequestConfig } from "axios";
import { z } from "zod";

import type { Backend } from "./backend";
import { type HttpResponse, parseApiResponse } from "./parseApiResponse";

const REQUEST_TIMEOUT_MS = 60_000;
/** An Add Jurors request carries up to 12 MB of frames. */
const FORM_REQUEST_TIMEOUT_MS = 10 * 60_000;
const UPLOAD_STALL_TIMEOUT_SEC = 45;

const emptyBodySchema = z.literal("").transform(() => undefined);

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  fileFieldName: string;
  fileUri: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Streams a multipart POST from disk. Resolves for every HTTP status. */
export type FileUploader = (upload: FileUpload) => Promise<HttpResponse>;

export function createAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Drops the cause, which holds the request's token and body. */
function throwNetworkError(error: unknown): never {
  if (error instanceof CodedError) throw error;
  if (error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT) {
    throw new CodedError("request_timeout", error.message);
  }
  throw new CodedError("network_unreachable", "the request received no response");
}

async function uploadWithStallTimeout(
  uploadFile: FileUploader,
  upload: FileUpload,
): Promise<HttpResponse> {
  const stallController = new AbortController();
  // Counts ticks instead of wall time, because iOS continues an upload while the app is suspended.
  let idleSec = 0;
  const stallTimer = setInterval(() => {
    idleSec++;
    if (idleSec >= UPLOAD_STALL_TIMEOUT_SEC) stallController.abort();
  }, 1000);

  function reportProgress(fraction: number): void {
    idleSec = 0;
    upload.onProgress(fraction);
  }

  const signal = AbortSignal.any([upload.signal, stallController.signal]);
  return uploadFile({ ...upload, signal, onProgress: reportProgress })
    .catch(throwNetworkError)
    .finally(() => clearInterval(stallTimer));
}

export function createHttpBackend(apiUrl: string, uploadFile: FileUploader): Backend {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: "text",
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Output>(
    responseSchema: z.ZodType<Output>,
    config: AxiosRequestConfig,
    token?: string,
  ): Promise<Output> {
    const headers = token ? createAuthorizationHeaders(token) : {};
    const response = await client
      .request<string>({ ...config, headers: { ...config.headers, ...headers } })
      .catch(throwNetworkError);
    const retryAfterHeader = response.headers["retry-after"] ?? null;
    return parseApiResponse(
      { status: response.status, body: response.data, retryAfterHeader },
      responseSchema,
    );
  }

  return {
    requestEmailCode: (email) =>
      sendRequest(emptyBodySchema, { method: "POST", url: "/auth/email/start", data: { email } }),
    verifyEmailCode: (data) =>
      sendRequest(sessionSchema, { method: "POST", url: "/auth/email/verify", data }),
    signInWithApple: (data) =>
      sendRequest(sessionSchema, { method: "POST", url: "/auth/apple", data }),
    deleteSession: (token) =>
      sendRequest(emptyBodySchema, { method: "DELETE", url: "/auth/session" }, token),
    getAccount: (token) => sendRequest(accountSchema, { url: "/me" }, token),
    deleteAccount: (token) => sendRequest(emptyBodySchema, { method: "DELETE", url: "/me" }, token),
    getJobStatus: (token, jobId, signal) =>
      sendRequest(jobStatusSchema, { url: `/analyses/${jobId}`, signal }, token),
    deleteJob: (token, jobId) =>
      sendRequest(emptyBodySchema, { method: "DELETE", url: `/analyses/${jobId}` }, token),

    async submitAnalysis(token, { analysisRequest, audioUri, signal, onProgress }) {
      const fields = { analysisRequest: JSON.stringify(analysisRequest) };
      if (audioUri === null) {
        const config: AxiosRequestConfig = {
          method: "POST",
          url: "/analyses",
          headers: { "Content-Type": "multipart/form-data" },
          data: fields,
          signal,
          timeout: FORM_REQUEST_TIMEOUT_MS,
          onUploadProgress: (event) => onProgress(event.progress ?? 0),
        };
        await sendRequest(jobStatusSchema, config, token);
        return;
      }
      const response = await uploadWithStallTimeout(uploadFile, {
        url: client.getUri({ url: "/analyses" }),
        headers: createAuthorizationHeaders(token),
        fields,
        fileFieldName: "audio",
        fileUri: audioUri,
        signal,
        onProgress,
      });
      parseApiResponse(response, jobStatusSchema);
    },
  };
}
