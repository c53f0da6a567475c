import {
  type Account,
  getRemainingAnalysisCount,
  hasActiveSubscription,
  MONTHLY_ANALYSIS_LIMIT,
  type QuotaErrorCode,
  type SubscriptionPlan,
  subscriptionPlanSchema,
} from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { PLAN_LABELS } from "../../components/account/describePlan";
import { RestoreButton } from "../../components/account/RestoreButton";
import { SignInPrompt } from "../../components/account/SignInPrompt";
import { type Fact, FactList } from "../../components/FactList";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { closeScreen } from "../../navigation/routes";
import { ERROR_MESSAGES } from "../../text/errorMessages";
import { formatDate } from "../../text/labels";
import { Button } from "../../ui/Button";
import { SegmentedControl } from "../../ui/choices";
import { Column } from "../../ui/layout";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { Screen } from "../../ui/Screen";
import { Heading } from "../../ui/Section";

const BENEFITS: Fact[] = [
  {
    icon: "people-outline",
    label: `${MONTHLY_ANALYSIS_LIMIT} analyses a month`,
    detail: "For new rehearsals, new takes and added jurors.",
  },
  {
    icon: "time-outline",
    label: "Recordings up to 45 minutes",
    detail: "Room for a full closing or a long examination.",
  },
];

function PurchaseForm(): ReactNode {
  const { services, userStore } = useRuntime();
  const [plan, setPlan] = useState<SubscriptionPlan>("monthly");
  const purchase = useMutation({
    async mutationFn() {
      const billingStatus = await userStore.withToken(() => services.billing.purchase(plan));
      if (!billingStatus) return;
      await userStore.refreshAccount();
      closeScreen();
    },
  });
  return (
    <Column gap="md">
      <SegmentedControl
        values={subscriptionPlanSchema.options}
        labels={PLAN_LABELS}
        selectedValue={plan}
        onSelect={setPlan}
      />
      <ErrorNotice error={purchase.error} />
      <Button
        label={`Start ${PLAN_LABELS[plan]} Plan`}
        isLoading={purchase.isPending}
        onPress={purchase.mutate}
      />
      <RestoreButton onRestored={closeScreen} />
    </Column>
  );
}

function PurchaseOptions({ account }: { account: Account | null }): ReactNode {
  if (!account) return <SignInPrompt />;
  if (
    hasActiveSubscription(account) &&
    getRemainingAnalysisCount(account) === 0 &&
    account.periodEnd
  ) {
    return (
      <Notice
        tone="primary"
        message={`Your count starts over on ${formatDate(account.periodEnd)}.`}
      />
    );
  }
  return <PurchaseForm />;
}

export function SubscribeScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: QuotaErrorCode }>();
  const { account } = useUser();
  return (
    <Screen>
      <Heading
        title="Keep rehearsing"
        message={
          reason
            ? `${ERROR_MESSAGES[reason]} Your drafts are saved.`
            : "Choose the plan that fits your trial calendar."
        }
      />
      <FactList facts={BENEFITS} />
      <PurchaseOptions account={account} />
      <Button
        variant="secondary"
        icon="key-outline"
        label="Use My Own API Key"
        onPress={() => router.replace("/api-key")}
      />
    </Screen>
  );
}
