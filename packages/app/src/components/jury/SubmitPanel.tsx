import { getQuotaErrorCode, getRemainingAnalysisCount, type Persona } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useAccountRefresh } from "../../hooks/useAccountRefresh";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { getAnalysisHref, openSubscribePrompt } from "../../navigation/routes";
import type { AnalysisDetails } from "../../state/library/analyses";
import { getPanelSizeRange } from "../../state/library/panelRules";
import { getActiveRoute, type UserState } from "../../state/UserStore";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/layout";
import { ErrorNotice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { describeRemainingQuota } from "../account/describePlan";
import { CONSENT_FACTS } from "../account/privacyFacts";
import { FactList } from "../FactList";

function describeCost(user: UserState): string {
  if (getActiveRoute(user) === "byok") return "Billed to your Anthropic account";
  return `Uses 1 analysis · ${user.account ? describeRemainingQuota(user.account) : "Sign-in needed"}`;
}

/** The Jury Builder's footer: the count, the cost, and the steps that precede a submission. */
export function SubmitPanel({
  details: { analysis, result },
  personas,
}: {
  details: AnalysisDetails;
  personas: Persona[];
}): ReactNode {
  const { jobRunner, userStore } = useRuntime();
  const user = useUser();
  const isHosted = getActiveRoute(user) === "hosted";
  useAccountRefresh(isHosted);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const { min, max } = getPanelSizeRange(result?.jurorResults.length ?? 0);
  const isCountValid = personas.length >= min && personas.length <= max;

  const submission = useMutation({
    async mutationFn() {
      setIsAskingConsent(false);
      const lastPersonaIds = result ? user.lastPersonaIds : personas.map((persona) => persona.id);
      await userStore.updatePreferences({ hasConsented: true, lastPersonaIds });
      await jobRunner.submitJob(analysis.id, personas);
      router.replace(
        getAnalysisHref(analysis.id, "processing", { next: result ? "results" : "compare" }),
      );
    },
  });

  function startSubmission(): void {
    const { account } = user;
    if (isHosted && !account) router.navigate("/sign-in");
    else if (isHosted && account && getRemainingAnalysisCount(account) === 0)
      openSubscribePrompt(getQuotaErrorCode(account));
    else if (user.hasConsented) submission.mutate();
    else setIsAskingConsent(true);
  }

  return (
    <>
      <ErrorNotice error={submission.error} />
      <View aria-live="polite">
        <Row isJustified canWrap>
          <AppText variant="headline" isNumeric>
            {personas.length} selected
          </AppText>
          <AppText variant="label" color={isCountValid ? "textSecondary" : "warning"}>
            {min === max ? `Choose ${min}` : `Choose ${min} to ${max}`}
          </AppText>
        </Row>
        <AppText variant="caption">{describeCost(user)}</AppText>
      </View>
      <Button
        label="Send to the Jury"
        isDisabled={!isCountValid}
        isLoading={submission.isPending}
        onPress={startSubmission}
      />
      {isAskingConsent && (
        <Sheet title="Before your first analysis" onClose={() => setIsAskingConsent(false)}>
          <FactList facts={CONSENT_FACTS} />
          <Button label="Agree and Continue" onPress={submission.mutate} />
        </Sheet>
      )}
    </>
  );
}
