import { useValue } from "@legendapp/state/react";
import type { PropsWithChildren, ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import type { Job } from "../../state/database/schema";
import type { JobProgress } from "../../state/jobs/jobContext";
import { INITIAL_JOB_PROGRESS } from "../../state/jobs/JobRunner";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { ProgressBar } from "../../ui/charts/ProgressBar";
import { SelectionIcon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { Spinner } from "../../ui/Spinner";
import { getPersonaIcon } from "./JurorAvatar";

const STAGE_TITLES = {
  preparing: "Preparing the recording",
  jurors: "Jurors reacting",
  consultant: "Consultant’s report",
};
const STAGE_ORDER = Object.keys(STAGE_TITLES);

interface StageCardProps extends PropsWithChildren {
  stage: JobProgress["stage"];
  activeStage: JobProgress["stage"];
  activeDetail: string;
}

function StageCard({ stage, activeStage, activeDetail, children }: StageCardProps): ReactNode {
  const isActive = stage === activeStage;
  const isDone = STAGE_ORDER.indexOf(stage) < STAGE_ORDER.indexOf(activeStage);
  const inactiveDetail = isDone ? "Done" : "Not started";
  return (
    <Card isHighlighted={isActive}>
      <Row gap="md">
        {isActive ? <Spinner /> : <SelectionIcon isSelected={isDone} />}
        <Column gap="none" isFlexible>
          <AppText variant="headline">{STAGE_TITLES[stage]}</AppText>
          <AppText variant="caption" isNumeric>
            {isActive ? activeDetail : inactiveDetail}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

function describePreparation(
  job: Job,
  { uploadedFraction, preparedFraction }: JobProgress,
): { detail: string; fraction: number } {
  if (job.route === "byok")
    return { detail: "Transcribing on this phone", fraction: preparedFraction };
  if (job.state.phase === "polling")
    return { detail: "Transcribing and measuring the voice", fraction: preparedFraction };
  if (uploadedFraction === null) return { detail: "Getting it ready to send", fraction: 0 };
  return {
    detail: `Uploading, ${Math.round(uploadedFraction * 100)}%`,
    fraction: uploadedFraction,
  };
}

export function JobStages({ job }: { job: Job }): ReactNode {
  const { jobRunner } = useRuntime();
  const progress =
    useValue(() => jobRunner.progressByJobId$[job.id]?.get()) ?? INITIAL_JOB_PROGRESS;
  const { stage, finishedPersonaIds } = progress;
  const preparation = describePreparation(job, progress);

  return (
    <Column>
      <StageCard stage="preparing" activeStage={stage} activeDetail={preparation.detail}>
        {stage === "preparing" && (
          <ProgressBar label={preparation.detail} fraction={preparation.fraction} />
        )}
      </StageCard>
      <StageCard
        stage="jurors"
        activeStage={stage}
        activeDetail={`${finishedPersonaIds.length} of ${job.personas.length} finished`}
      >
        <Row canWrap>
          {job.personas.map((persona) =>
            finishedPersonaIds.includes(persona.id) ? (
              <Badge key={persona.id} tone="positive" icon="checkmark" label={persona.name} />
            ) : (
              <Badge
                key={persona.id}
                tone="neutral"
                icon={getPersonaIcon(persona)}
                label={persona.name}
              />
            ),
          )}
        </Row>
      </StageCard>
      <StageCard
        stage="consultant"
        activeStage={stage}
        activeDetail="Weighing the reactions and writing your priorities"
      />
    </Column>
  );
}
