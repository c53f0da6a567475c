import { analyzeDelivery } from "@empanel/analysis/delivery/analyzeDelivery";
import {
  type AnalysisResult,
  type ConsultantReport,
  formatTimestamp,
  type JurorResult,
  type Moment,
  SCORE_CATEGORIES,
  SCORE_NAMES,
} from "@empanel/shared";

import { describeDelivery, describeFinding } from "../../text/describeDelivery";
import {
  CLAMPED_TIME_LABEL,
  describeAnalysis,
  describeLean,
  EFFECT_LABELS,
  FOLLOW_UP_LABELS,
  formatCount,
  formatQuote,
  getExtremeMomentLabel,
  LEAN_LABELS,
  listJurorAnswers,
  listResultNotices,
  METRIC_LABELS,
  SPEAKER_LABELS,
} from "../../text/labels";
import type { CompletedAnalysis } from "../library/analyses";
import { computeJurySplit, type JuryGroup } from "../results/jurySplit";
import { findExtremeMoments, groupReactionsBySegment } from "../results/trust";

const MAX_FINDINGS_PER_MEASURE = 12;

export interface ReportLine {
  label?: string;
  timestamp?: string;
  quote?: string;
  text?: string;
}

export interface ReportEntry {
  heading?: string;
  lines: ReportLine[];
}

export interface ReportSection {
  heading: string;
  entries: ReportEntry[];
}

/** The content of an export, as plain text. It omits the case notes. */
export interface Report {
  title: string;
  subtitle: string;
  scores: { label: string; value: number }[];
  jurySplit: (JuryGroup & { label: string })[];
  notice: string;
  sections: ReportSection[];
}

function createQuoteLine(
  label: string | undefined,
  quote: string,
  timeSec: number | null,
): ReportLine {
  return {
    label,
    timestamp: timeSec === null ? undefined : formatTimestamp(timeSec),
    quote: quote && formatQuote(quote),
  };
}

function createMomentLine(
  { quote, timeSec, comment, isTimeClamped }: Moment,
  label?: string,
): ReportLine {
  return {
    ...createQuoteLine(label, quote, timeSec),
    text: isTimeClamped ? `${comment} (${CLAMPED_TIME_LABEL})` : comment,
  };
}

function createListSection(heading: string, lines: ReportLine[]): ReportSection {
  return { heading, entries: lines.length > 0 ? [{ lines }] : [] };
}

function buildSummarySection({ analysis, result }: CompletedAnalysis): ReportSection {
  const extremeMoments = findExtremeMoments(groupReactionsBySegment(result, analysis));
  return createListSection("Summary", [
    { text: result.consultantReport.summary },
    ...extremeMoments.map(({ segment, netTrustChange }) =>
      createQuoteLine(getExtremeMomentLabel(netTrustChange), segment.text, segment.startSec),
    ),
  ]);
}

function buildConsultantSections(report: ConsultantReport): ReportSection[] {
  const questioningLines = report.questioningFeedback ? [{ text: report.questioningFeedback }] : [];
  return [
    {
      heading: "Priorities",
      entries: report.priorities.map(({ title, reason, weakLine, rewrite, timeSec }, index) => ({
        heading: `${index + 1}. ${title}`,
        lines: [
          { text: reason },
          createQuoteLine("Weak line", weakLine, timeSec),
          { label: "Rewrite", text: rewrite },
        ],
      })),
    },
    createListSection(
      "Answers to fix first",
      report.fixFirstAnswers.map((moment) => createMomentLine(moment)),
    ),
    {
      heading: "Since the last take",
      entries: report.priorityFollowUps.map(({ earlierPriority, status, comment, newLine }) => ({
        heading: `${FOLLOW_UP_LABELS[status]}: ${earlierPriority.title}`,
        lines: [
          { text: comment },
          ...(newLine ? [createQuoteLine("Now", newLine.quote, newLine.timeSec)] : []),
        ],
      })),
    },
    createListSection(
      "Strengths",
      report.strengths.map((text) => ({ text })),
    ),
    createListSection(
      "Where jurors disagreed",
      report.disagreements.map((text) => ({ text })),
    ),
    createListSection("Questioning", [
      ...questioningLines,
      ...report.questioningMoments.map((moment) => createMomentLine(moment)),
    ]),
    {
      heading: "Lines that may draw an objection",
      entries: report.objectionRisks.map(
        ({ ground, explanation, quote, timeSec, saferWording }) => ({
          heading: ground,
          lines: [
            { text: explanation },
            createQuoteLine("Line", quote, timeSec),
            { label: "Safer wording", text: saferWording },
          ],
        }),
      ),
    },
  ];
}

function buildDeliverySection(result: AnalysisResult): ReportSection {
  const entries = analyzeDelivery(result).map((delivery) => ({
    heading: delivery.speaker === "presenter" ? undefined : SPEAKER_LABELS[delivery.speaker],
    lines: describeDelivery(delivery).map(({ title, value, meaning, findings }) => {
      const examples = findings
        .slice(0, MAX_FINDINGS_PER_MEASURE)
        .map((finding) => `${formatTimestamp(finding.timeSec)} ${describeFinding(finding)}`);
      if (findings.length > examples.length)
        examples.push(`${findings.length - examples.length} more`);
      return {
        label: title,
        text: `${value}. ${meaning}${examples.length > 0 ? ` (${examples.join("; ")})` : ""}`,
      };
    }),
  }));
  return { heading: "Delivery", entries };
}

function buildJurorEntry(juror: JurorResult): ReportEntry {
  const ratings = SCORE_CATEGORIES.map(
    (category) => `${METRIC_LABELS[category]} ${juror.categoryRatings[category]}`,
  );
  return {
    heading: `${juror.personaSnapshot.name}, ${juror.personaSnapshot.archetype}`,
    lines: [
      { label: "Lean", text: `${describeLean(juror)}. ${juror.summary}` },
      { label: "Ratings out of 10", text: ratings.join(", ") },
      { label: "What I took away", text: juror.caseSummary },
      { label: "Still wondering", text: juror.openQuestion },
      ...listJurorAnswers(juror),
      ...juror.moments.map((moment) => createMomentLine(moment, EFFECT_LABELS[moment.effect])),
      ...juror.inconsistencies.map((moment) => createMomentLine(moment, "Inconsistency")),
    ],
  };
}

export function buildReport(completed: CompletedAnalysis): Report {
  const { analysis, result } = completed;
  const { consultantReport, jurorResults, scores } = result;
  const sections = [
    buildSummarySection(completed),
    ...buildConsultantSections(consultantReport),
    createListSection(
      "The scores explained",
      SCORE_CATEGORIES.map((category) => ({
        label: METRIC_LABELS[category],
        text: consultantReport.scoreExplanations[category],
      })),
    ),
    buildDeliverySection(result),
    { heading: "The jurors", entries: jurorResults.map(buildJurorEntry) },
  ];
  return {
    title: analysis.title,
    subtitle: [
      describeAnalysis(analysis),
      formatTimestamp(result.durationSec),
      formatCount(jurorResults.length, "juror"),
    ].join(" · "),
    scores: SCORE_NAMES.map((name) => ({ label: METRIC_LABELS[name], value: scores[name] })),
    jurySplit: computeJurySplit(jurorResults, analysis.partySide).map((group) => ({
      ...group,
      label: `${group.jurorCount} ${LEAN_LABELS[group.lean]}`,
    })),
    notice: listResultNotices(analysis).join(" "),
    sections: sections.filter((section) => section.entries.length > 0),
  };
}
