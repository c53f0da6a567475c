import {
  type Account,
  getMaxDurationSec,
  hasActiveSubscription,
  MONTHLY_ANALYSIS_LIMIT,
} from "@empanel/shared";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { describeRemainingQuota, PLAN_LABELS } from "../../components/account/describePlan";
import { RestoreButton } from "../../components/account/RestoreButton";
import { SignInPrompt } from "../../components/account/SignInPrompt";
import { useAccountRefresh } from "../../hooks/useAccountRefresh";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { formatDate } from "../../text/labels";
import { Button } from "../../ui/Button";
import { Card, ListCard } from "../../ui/Card";
import { ProgressBar } from "../../ui/charts/ProgressBar";
import { Column } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Heading, LabeledText } from "../../ui/Section";

function PlanDetails({ account }: { account: Account }): ReactNode {
  const { billing } = useRuntime().services;
  useAccountRefresh();
  // The cached account is shown while the store is slow or unreachable.
  const { data: billingStatus = account } = useQuery({
    queryKey: ["billingStatus", account.id, account.expiresAt],
    queryFn: () => billing.getStatus(),
  });
  const isSubscribed = hasActiveSubscription(account);
  const usage = `${account.analysesThisPeriod} of ${MONTHLY_ANALYSIS_LIMIT} analyses used this month`;

  return (
    <>
      <Card>
        <Heading
          title={PLAN_LABELS[billingStatus.plan]}
          message={isSubscribed ? usage : describeRemainingQuota(account)}
        />
        {isSubscribed && (
          <ProgressBar
            label={usage}
            fraction={account.analysesThisPeriod / MONTHLY_ANALYSIS_LIMIT}
          />
        )}
      </Card>
      <ListCard>
        <ListRow
          icon="time-outline"
          label="Longest recording"
          detail={`${getMaxDurationSec(account.plan) / 60} minutes`}
        />
        {isSubscribed && account.periodEnd && (
          <ListRow
            icon="refresh-outline"
            label="Count starts over"
            detail={formatDate(account.periodEnd)}
          />
        )}
        {billingStatus.expiresAt && (
          <ListRow
            icon="calendar-outline"
            label={account.isLapsed ? "Ended" : "Renewal date"}
            detail={formatDate(billingStatus.expiresAt)}
          />
        )}
      </ListCard>
      <Column>
        {!isSubscribed && (
          <Button label="Subscribe" onPress={() => router.navigate("/subscribe")} />
        )}
        <RestoreButton />
      </Column>
      <LabeledText label="Account" text={account.email ?? account.id} />
    </>
  );
}

export function PlanScreen(): ReactNode {
  const { account } = useUser();
  return <Screen>{account ? <PlanDetails account={account} /> : <SignInPrompt />}</Screen>;
}
