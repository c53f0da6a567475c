import Constants from "expo-constants";
import { router } from "expo-router";
import prettyBytes from "pretty-bytes";
import type { ReactNode } from "react";

import { AccountSection } from "../../components/account/AccountSection";
import { describeRemainingQuota } from "../../components/account/describePlan";
import { useDatabaseQuery } from "../../hooks/useDatabaseQuery";
import { useUser } from "../../hooks/useRuntime";
import { measureStorage } from "../../state/library/analyses";
import type { UserState } from "../../state/UserStore";
import { formatCount } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { Section } from "../../ui/Section";

function describeApiKey({ hasApiKey, isOwnKeyEnabled }: UserState): string {
  if (!hasApiKey) return "Analyze on your own account";
  return isOwnKeyEnabled ? "In use" : "Saved, not in use";
}

export function SettingsScreen(): ReactNode {
  const user = useUser();
  const { data: storage } = useDatabaseQuery(["storage"], measureStorage);
  return (
    <Screen>
      <Section title="Analyses">
        <ListCard>
          <ListRow
            icon="card-outline"
            label="Plan"
            detail={user.account ? describeRemainingQuota(user.account) : "Not signed in"}
            onPress={() => router.navigate("/settings/plan")}
          />
          <ListRow
            icon="key-outline"
            label="Anthropic API Key"
            detail={describeApiKey(user)}
            onPress={() => router.navigate("/api-key")}
          />
        </ListCard>
      </Section>
      <Section title="Help">
        <ListCard>
          <ListRow
            icon="book-outline"
            label="User Guide"
            onPress={() => router.navigate("/settings/guide")}
          />
          <ListRow
            icon="lock-closed-outline"
            label="Where Your Data Goes"
            onPress={() => router.navigate("/settings/privacy")}
          />
        </ListCard>
      </Section>
      <Section title="On this phone">
        <ListCard>
          <ListRow
            icon="server-outline"
            label="Storage Used"
            detail={
              storage &&
              `${prettyBytes(storage.sizeBytes)} in ${formatCount(storage.recordingCount, "recording")}`
            }
          />
          <ListRow
            icon="trash-outline"
            label="Delete All Data"
            isDestructive
            onPress={() => router.navigate("/delete-data")}
          />
        </ListCard>
      </Section>
      <AccountSection />
      <AppText variant="caption" isCentered>
        Empanel {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
