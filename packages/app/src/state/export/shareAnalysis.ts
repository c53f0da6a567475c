import { getFileExtension } from "@empanel/shared";

import type { Services } from "../../services/services";
import type { CompletedAnalysis } from "../library/analyses";
import { buildReport } from "./buildReport";
import { renderReportHtml } from "./renderReportHtml";
import { renderReportText } from "./renderReportText";

/** At four bytes per code point, the name stays under the file systems' limit of 255 bytes. */
const MAX_NAME_CODE_POINT_COUNT = 60;
/** Path and URI syntax, control characters, and the direction overrides that disguise an extension. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|%#[\]{}^`\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu;

export type ExportFormat = "pdf" | "text" | "recording";

export function createExportFileName(title: string, extension: string): string {
  const safeTitle = title.replaceAll(UNSAFE_CHARACTER_PATTERN, " ").replaceAll(/\s+/g, " ");
  const baseName = Array.from(safeTitle)
    .slice(0, MAX_NAME_CODE_POINT_COUNT)
    .join("")
    .replaceAll(/^[. ]+|[. ]+$/g, "");
  return `${baseName || "Empanel report"}.${extension}`;
}

export async function shareAnalysis(
  { sharing, recordingStore }: Services,
  completed: CompletedAnalysis,
  format: ExportFormat,
): Promise<void> {
  const { title } = completed.analysis;
  const { localUri } = completed.recording;
  switch (format) {
    case "pdf":
      return sharing.sharePdf(
        renderReportHtml(buildReport(completed)),
        createExportFileName(title, "pdf"),
      );
    case "text":
      return sharing.shareText(
        renderReportText(buildReport(completed)),
        createExportFileName(title, "txt"),
      );
    case "recording":
      return sharing.shareFile(
        await recordingStore.resolveUri(localUri),
        createExportFileName(title, getFileExtension(localUri)),
      );
  }
}
