import type { FileUpload } from "@empanel/app/services/httpBackend";
import type { HttpResponse } from "@empanel/app/services/parseApiResponse";
import { CodedError, throwIfAborted } from "@empanel/shared";
import { File, UploadType } from "expo-file-system";

/** On iOS, canceling a task as it completes can crash, so a fully sent body gets this long first. */
const RESPONSE_GRACE_MS = 15_000;

export async function uploadFile({
  url,
  headers,
  fields,
  fileFieldName,
  fileUri,
  signal,
  onProgress,
}: FileUpload): Promise<HttpResponse> {
  throwIfAborted(signal);
  const file = new File(fileUri);
  // iOS crashes, or sends an empty body, for a missing file.
  if (!file.exists) throw new CodedError("recording_missing", `fileUri ${fileUri} does not exist`);

  let isBodySent = false;
  const task = file.createUploadTask(url, {
    uploadType: UploadType.MULTIPART,
    headers,
    parameters: fields,
    fieldName: fileFieldName,
    mimeType: "application/octet-stream",
    onProgress({ bytesSent, totalBytes }) {
      isBodySent = bytesSent >= totalBytes;
      onProgress(bytesSent / totalBytes);
    },
  });

  function cancelTask(): void {
    setTimeout(() => task.cancel(), isBodySent ? RESPONSE_GRACE_MS : 0);
  }
  signal.addEventListener("abort", cancelTask);
  const response = await task
    .uploadAsync()
    .finally(() => signal.removeEventListener("abort", cancelTask));
  return {
    status: response.status,
    body: response.body,
    retryAfterHeader: new Headers(response.headers).get("retry-after"),
  };
}
