import type { Analysis } from "@empanel/shared";
import { type ReactNode, useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { openAnalysisScreen, returnToLibrary } from "../../navigation/routes";
import { deleteAnalysis } from "../../state/deletion";
import { ListCard } from "../../ui/Card";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { ListRow } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";

export function AnalysisActionsSheet({
  analysis,
  onClose,
}: {
  analysis: Analysis;
  onClose: () => void;
}): ReactNode {
  const runtime = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);

  function openRename(): void {
    onClose();
    openAnalysisScreen(analysis.id, "rename");
  }

  if (isDeleting) {
    return (
      <ConfirmSheet
        title="Delete this rehearsal?"
        message={`The recording and results of “${analysis.title}” will be removed from this phone. There is no backup.`}
        confirmLabel="Delete Rehearsal"
        onConfirm={() => deleteAnalysis(runtime, analysis.id).then(returnToLibrary)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={analysis.title} onClose={onClose}>
      <ListCard>
        <ListRow icon="pencil-outline" label="Rename" onPress={openRename} />
        <ListRow
          icon="trash-outline"
          label="Delete"
          isDestructive
          onPress={() => setIsDeleting(true)}
        />
      </ListCard>
    </Sheet>
  );
}
