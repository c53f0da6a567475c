import type { ReactNode } from "react";

import { ResultLoader } from "../../components/AnalysisLoader";
import { JurorIdentity } from "../../components/jury/JurorAvatar";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { TintedBox } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { LabeledText } from "../../ui/Section";

function Takeaways({ result }: CompletedAnalysis): ReactNode {
  return (
    <Screen>
      <AppText color="textSecondary">
        Each juror retold the case in their own words. Whatever is missing here didn’t stick, and a
        question you leave open is one they’ll answer without you.
      </AppText>
      <Column gap="md">
        {result.jurorResults.map(({ personaId, personaSnapshot, caseSummary, openQuestion }) => (
          <Card key={personaId}>
            <JurorIdentity persona={personaSnapshot} />
            <AppText selectable>{caseSummary}</AppText>
            <TintedBox tone="primary">
              <LabeledText label="Still wondering" text={openQuestion} />
            </TintedBox>
          </Card>
        ))}
      </Column>
    </Screen>
  );
}

export function TakeawaysScreen(): ReactNode {
  return <ResultLoader Content={Takeaways} />;
}
