import { formatTimestamp, getMaxDurationSec, type RecordingKind } from "@empanel/shared";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRuntime, useUser } from "../../hooks/useRuntime";
import type { Take } from "../../hooks/useTake";
import { computeRecordingLimitSec } from "../../state/library/recordingLimit";
import { getActivePlan } from "../../state/UserStore";
import { ERROR_MESSAGES } from "../../text/errorMessages";
import { formatCount } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Column } from "../../ui/layout";
import { ErrorNotice, Notice } from "../../ui/Notice";

const LIMIT_WARNING_SEC = 60;

function describeLowStorage(limitSec: number): string {
  if (limitSec === 0) return ERROR_MESSAGES.storage_full;
  return `Storage is low. There’s room for about ${formatCount(limitSec / 60, "minute")}.`;
}

export function TakeControls({ take, kind }: { take: Take; kind: RecordingKind }): ReactNode {
  const { recordingStore } = useRuntime().services;
  const planLimitSec = getMaxDurationSec(getActivePlan(useUser()));
  const { isActive } = take;
  const { data: freeBytes = Infinity } = useQuery({
    queryKey: ["freeBytes"],
    queryFn: () => recordingStore.getFreeBytes(),
    enabled: !isActive,
  });
  const limitSec = computeRecordingLimitSec(kind, freeBytes, planLimitSec);

  return (
    <>
      <ErrorNotice error={take.error} />
      {!isActive && limitSec < planLimitSec && (
        <Notice tone="warning" message={describeLowStorage(limitSec)} />
      )}
      {isActive && limitSec - take.elapsedSec <= LIMIT_WARNING_SEC && (
        <Notice tone="warning" message="Less than a minute left. Start wrapping up." />
      )}
      <Column gap="none" isCentered>
        <AppText
          variant="largeTitle"
          role="timer"
          color={isActive ? "negative" : "textPrimary"}
          isNumeric
        >
          {formatTimestamp(take.elapsedSec)}
        </AppText>
        <AppText variant="caption" isCentered>
          Stops automatically at {formatTimestamp(limitSec)}
        </AppText>
      </Column>
      {isActive ? (
        <Button
          variant="destructive"
          icon="stop"
          label="Stop Recording"
          isLoading={take.isStoppedByUser}
          onPress={take.stopTake}
        />
      ) : (
        <Button
          icon="radio-button-on"
          label="Start Recording"
          isDisabled={!take.isDeviceReady || limitSec === 0}
          onPress={() => take.startTake(limitSec)}
        />
      )}
    </>
  );
}
