import type { Report, ReportEntry, ReportLine } from "./buildReport";

function renderLine({ label, timestamp, quote, text }: ReportLine): string {
  return [timestamp && `[${timestamp}]`, label && `${label}:`, quote, text]
    .filter(Boolean)
    .join(" ");
}

function renderEntry({ heading, lines }: ReportEntry): string {
  return [heading, ...lines.map(renderLine)].filter(Boolean).join("\n");
}

export function renderReportText(report: Report): string {
  const paragraphs = [
    `${report.title}\n${report.subtitle}`,
    report.scores.map(({ label, value }) => `${label}: ${value}/100`).join("\n"),
    `Jury: ${report.jurySplit.map((group) => group.label).join(", ")}`,
    report.notice,
    ...report.sections.flatMap(({ heading, entries }) => [
      heading.toUpperCase(),
      ...entries.map(renderEntry),
    ]),
  ];
  return `${paragraphs.join("\n\n")}\n`;
}
