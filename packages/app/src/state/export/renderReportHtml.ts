import escapeHtml from "escape-html";

import type { Report, ReportEntry, ReportLine, ReportSection } from "./buildReport";

export const PAGE_MARGIN_PT = 54;

const STYLE_SHEET = `
@page { size: letter; margin: ${PAGE_MARGIN_PT}pt; @bottom-right { content: counter(page); font: 8pt sans-serif; color: #59616e; } }
* { box-sizing: border-box; margin: 0; }
body { font: 10pt/1.45 -apple-system, Roboto, Inter, "Helvetica Neue", Arial, sans-serif; color: #171b22; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
[dir] { text-align: left; }
h1 { font-size: 21pt; line-height: 1.2; margin: 4pt 0; }
h2 { font-size: 13pt; margin: 18pt 0 6pt; padding-bottom: 3pt; border-bottom: 1pt solid #1f5fbf; }
h3 { font-size: 11pt; margin-top: 12pt; }
h2, h3 { break-after: avoid; }
article, .line { break-inside: avoid; }
.brand { font-size: 8.5pt; font-weight: 700; letter-spacing: 1pt; text-transform: uppercase; color: #1f5fbf; }
.secondary { color: #59616e; font-size: 9pt; }
.scores { display: flex; gap: 8pt; margin: 14pt 0 12pt; }
.scores div { flex: 1; padding: 8pt 10pt; border: 0.75pt solid #d5d9e0; border-radius: 6pt; }
.scores div:first-child { border-color: #1f5fbf; color: #1f5fbf; }
.score { font-size: 20pt; font-weight: 700; line-height: 1.15; }
.split { display: flex; gap: 2pt; height: 7pt; margin-bottom: 4pt; }
.supporting { background: #17703f; } .undecided { background: #8a93a1; } .opposing { background: #b3261e; }
.line { display: flex; gap: 10pt; padding: 2.5pt 0; }
.gutter { flex: none; width: 112pt; padding-top: 1pt; }
.quote { font-family: Georgia, "Noto Serif", serif; font-style: italic; }
`;

/** The only path from report text into markup. `dir` isolates right-to-left text from its neighbors. */
function renderText(tagName: string, text: string | undefined, className = ""): string {
  return text ? `<${tagName} dir="auto" class="${className}">${escapeHtml(text)}</${tagName}>` : "";
}

function renderLine({ label, timestamp, quote, text }: ReportLine): string {
  const gutter = renderText(
    "p",
    [timestamp, label].filter(Boolean).join(" · "),
    "gutter secondary",
  );
  return `<div class="line">${gutter}<div>${renderText("p", quote, "quote")}${renderText("p", text)}</div></div>`;
}

function renderEntry({ heading, lines }: ReportEntry): string {
  return `<article>${renderText("h3", heading)}${lines.map(renderLine).join("")}</article>`;
}

function renderSection({ heading, entries }: ReportSection): string {
  return `<section>${renderText("h2", heading)}${entries.map(renderEntry).join("")}</section>`;
}

export function renderReportHtml(report: Report): string {
  const scores = report.scores.map(
    ({ label, value }) =>
      `<div>${renderText("p", String(value), "score")}${renderText("p", label, "secondary")}</div>`,
  );
  const splitBars = report.jurySplit
    .filter((group) => group.jurorCount > 0)
    .map((group) => `<div class="${group.alignment}" style="flex: ${group.jurorCount}"></div>`);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${renderText("title", report.title)}
<style>${STYLE_SHEET}</style>
</head>
<body>
<p class="brand">Empanel · Mock jury report</p>
${renderText("h1", report.title)}
${renderText("p", report.subtitle, "secondary")}
<div class="scores">${scores.join("")}</div>
<div class="split">${splitBars.join("")}</div>
${renderText("p", report.jurySplit.map((group) => group.label).join(" · "))}
${renderText("p", report.notice, "secondary")}
${report.sections.map(renderSection).join("\n")}
</body>
</html>`;
}
