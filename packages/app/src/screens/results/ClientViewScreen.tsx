import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { JurorAvatar } from "../../components/jury/JurorAvatar";
import { LeaveGuard } from "../../components/LeaveGuard";
import { JurySplitBar } from "../../components/results/JurySplitBar";
import { LeanBadge } from "../../components/results/LeanBadge";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { computeJurySplit } from "../../state/results/jurySplit";
import { SIMULATION_NOTICE } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column, Row } from "../../ui/layout";
import { Screen } from "../../ui/Screen";

/** Shows nothing that the attorney wrote, not even the title, and nothing from the consultant. */
function ClientView({
  analysis: { partySide },
  result: { jurorResults },
}: CompletedAnalysis): ReactNode {
  return (
    <Screen>
      {/* A back swipe would reveal the attorney's report before the guard asks. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <LeaveGuard
        title="Hand the phone back"
        message="The next screen is your attorney’s working report."
        confirmLabel="Leave Client View"
      />
      <AppText variant="largeTitle" role="heading">
        Where {jurorResults.length} jurors stood
      </AppText>
      <Card>
        <JurySplitBar groups={computeJurySplit(jurorResults, partySide)} isLarge />
        <AppText color="textSecondary">{SIMULATION_NOTICE}</AppText>
      </Card>
      <Column gap="md">
        {jurorResults.map((juror, index) => (
          <Card key={juror.personaId}>
            <Row isJustified canWrap>
              <Row gap="md">
                <JurorAvatar persona={juror.personaSnapshot} />
                <AppText variant="title">Juror {index + 1}</AppText>
              </Row>
              <LeanBadge juror={juror} partySide={partySide} />
            </Row>
            <AppText variant="largeBody">{juror.summary}</AppText>
            <AppText variant="largeBody" color="textSecondary">
              {juror.believed ?? juror.openQuestion}
            </AppText>
          </Card>
        ))}
      </Column>
    </Screen>
  );
}

export function ClientViewScreen(): ReactNode {
  return <ResultLoader Content={ClientView} />;
}
