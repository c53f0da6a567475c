import { analysisInputSchema } from "@empanel/shared";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { AnalysisLoader } from "../../components/AnalysisLoader";
import { PlayerLayout } from "../../components/playback/PlayerLayout";
import { useRuntime } from "../../hooks/useRuntime";
import { getAnalysisHref } from "../../navigation/routes";
import { deleteAnalysis } from "../../state/deletion";
import type { AnalysisDetails } from "../../state/library/analyses";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading } from "../../ui/Section";

function TakeReview({ analysis, recording }: AnalysisDetails): ReactNode {
  const runtime = useRuntime();
  const { ending } = useLocalSearchParams<{ ending?: "automatic" }>();
  const [isConfirmingRetake, setIsConfirmingRetake] = useState(false);

  async function startRetake(): Promise<void> {
    const pendingTake = {
      ...analysisInputSchema.parse(analysis),
      parentAnalysisId: analysis.parentAnalysisId,
    };
    await runtime.userStore.updatePreferences({ pendingTake });
    router.dismissAll();
    router.push("/record");
    await deleteAnalysis(runtime, analysis.id);
  }

  const footer = (
    <>
      <Button
        label="Keep and Choose Jury"
        onPress={() => router.dismissTo(getAnalysisHref(analysis.id, "jury"))}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label="Retake"
        onPress={() => setIsConfirmingRetake(true)}
      />
    </>
  );
  return (
    <PlayerLayout recording={recording}>
      <Screen footer={footer}>
        <Heading
          title={analysis.title}
          message="Saved as a draft in your Library. Play a few seconds to check that every voice is clear."
        />
        {ending && (
          <Notice
            tone="warning"
            message="The recording was interrupted or reached its time limit. Everything up to that point was saved."
          />
        )}
      </Screen>
      {isConfirmingRetake && (
        <ConfirmSheet
          title="Replace this recording?"
          message="It will be deleted, and you’ll record again with the same details."
          confirmLabel="Delete and Retake"
          onConfirm={startRetake}
          onClose={() => setIsConfirmingRetake(false)}
        />
      )}
    </PlayerLayout>
  );
}

export function ReviewScreen(): ReactNode {
  return <AnalysisLoader Content={TakeReview} />;
}
