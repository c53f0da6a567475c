import { router } from "expo-router";
import type { ReactNode } from "react";

import { getCompareHref } from "../../navigation/routes";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { ContentFrame, Row, Spacer } from "../../ui/layout";

export function CompareBar({
  selectedIds,
  onClose,
}: {
  selectedIds: string[];
  onClose: () => void;
}): ReactNode {
  const [firstId, secondId] = selectedIds;

  function openComparison(): void {
    if (firstId && secondId) router.navigate(getCompareHref(firstId, secondId));
    onClose();
  }

  return (
    <ContentFrame>
      <Spacer size="sm" />
      <Row isJustified canWrap>
        <AppText variant="headline">{selectedIds.length} of 2 selected</AppText>
        <Row gap="none">
          <Button isCompact variant="plain" label="Cancel" onPress={onClose} />
          <Button isCompact label="Compare" isDisabled={!secondId} onPress={openComparison} />
        </Row>
      </Row>
      <Spacer size="sm" />
    </ContentFrame>
  );
}
