import type { Sharing } from "@empanel/app/services/services";
import { PAGE_MARGIN_PT } from "@empanel/app/state/export/renderReportHtml";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { emptyDirectory, EXPORTS_DIRECTORY } from "./storage/directories";

/** iOS takes the margins as an option; Android reads them from the HTML's `@page` rule. */
const PAGE_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

/** The file stays until the next export or launch, because the receiving app may read it late. */
async function shareExport(
  fileName: string,
  writeFile: (file: File) => Promise<void> | void,
): Promise<void> {
  emptyDirectory(EXPORTS_DIRECTORY);
  EXPORTS_DIRECTORY.create({ idempotent: true });
  const file = new File(EXPORTS_DIRECTORY, fileName);
  await writeFile(file);
  await shareAsync(file.uri, { mimeType: file.type });
}

export const sharing: Sharing = {
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    await shareExport(fileName, (file) => new File(uri).move(file));
  },
  shareText: (text, fileName) => shareExport(fileName, (file) => file.write(text)),
  shareFile: (uri, fileName) => shareExport(fileName, (file) => new File(uri).copy(file)),
};
