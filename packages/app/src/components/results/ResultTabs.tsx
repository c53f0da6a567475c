import type { AnalysisMode, ConsultantReport, Moment, MomentEffect } from "@empanel/shared";
import { type ReactNode, useState } from "react";

import type { CompletedAnalysis } from "../../state/library/analyses";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { SegmentedControl } from "../../ui/choices";
import { Column } from "../../ui/layout";
import { Section } from "../../ui/Section";
import { SeekableQuote } from "../playback/SeekableQuote";
import { FollowUpSection } from "./FollowUpSection";
import { JurorCard } from "./JurorCard";
import { MomentList } from "./MomentList";
import { RewriteCard } from "./RewriteCard";

const TAB_LABELS = { jurors: "Jurors", consultant: "Consultant", questioning: "Questioning" };
type TabName = keyof typeof TAB_LABELS;

const TABS_BY_MODE: Record<AnalysisMode, TabName[]> = {
  presentation: ["jurors", "consultant"],
  testimony: ["jurors", "consultant", "questioning"],
};

const QUESTION_EFFECT_LABELS: Record<MomentEffect, string> = {
  trustUp: "Worked",
  trustDown: "Change this",
  sway: "Pivotal",
  note: "Noted",
};

function ParagraphSection({
  title,
  paragraphs,
}: {
  title: string;
  paragraphs: string[];
}): ReactNode {
  if (paragraphs.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} selectable>
            {paragraph}
          </AppText>
        ))}
      </Card>
    </Section>
  );
}

function MomentSection({
  title,
  ...listProps
}: {
  title: string;
  moments: Moment[];
  effectLabels?: Record<MomentEffect, string>;
}): ReactNode {
  if (listProps.moments.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        <MomentList {...listProps} />
      </Card>
    </Section>
  );
}

function ConsultantTab({ report }: { report: ConsultantReport }): ReactNode {
  return (
    <Column gap="xl">
      <ParagraphSection title="Summary" paragraphs={[report.summary]} />
      <MomentSection title="Answers to fix first" moments={report.fixFirstAnswers} />
      <Section title="Priorities">
        {report.priorities.map((priority, index) => (
          <RewriteCard key={index} {...priority} title={`${index + 1}. ${priority.title}`} />
        ))}
      </Section>
      <ParagraphSection title="Strengths" paragraphs={report.strengths} />
      <ParagraphSection title="Where jurors disagreed" paragraphs={report.disagreements} />
      <FollowUpSection followUps={report.priorityFollowUps} NewLine={SeekableQuote} />
    </Column>
  );
}

function QuestioningTab({ report }: { report: ConsultantReport }): ReactNode {
  return (
    <Column gap="xl">
      <ParagraphSection
        title="Your questioning"
        paragraphs={report.questioningFeedback?.split(/\n+/) ?? []}
      />
      <MomentSection
        title="Question by question"
        moments={report.questioningMoments}
        effectLabels={QUESTION_EFFECT_LABELS}
      />
    </Column>
  );
}

export function ResultTabs({ analysis, result }: CompletedAnalysis): ReactNode {
  const [activeTab, setActiveTab] = useState<TabName>("jurors");
  return (
    <Column gap="md">
      <SegmentedControl
        values={TABS_BY_MODE[analysis.mode]}
        labels={TAB_LABELS}
        selectedValue={activeTab}
        onSelect={setActiveTab}
      />
      {activeTab === "jurors" &&
        result.jurorResults.map((juror) => (
          <JurorCard key={juror.personaId} juror={juror} setup={analysis} />
        ))}
      {activeTab === "consultant" && <ConsultantTab report={result.consultantReport} />}
      {activeTab === "questioning" && <QuestioningTab report={result.consultantReport} />}
    </Column>
  );
}
