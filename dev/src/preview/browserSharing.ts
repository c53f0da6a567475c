import type { Sharing } from "@empanel/app/services/services";

async function downloadFile(uri: string, fileName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = uri;
  link.download = fileName;
  link.click();
}

function downloadText(text: string, fileName: string): Promise<void> {
  return downloadFile(URL.createObjectURL(new Blob([text])), fileName);
}

/** Downloads each export. A page cannot write a PDF, so it gets the HTML that a phone would print. */
export const browserSharing: Sharing = {
  sharePdf: (html, fileName) => downloadText(html, `${fileName}.html`),
  shareText: downloadText,
  shareFile: downloadFile,
};
