import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { type ExportFormat, shareAnalysis } from "../../state/export/shareAnalysis";
import type { CompletedAnalysis } from "../../state/library/analyses";
import { AppText } from "../../ui/AppText";
import { ListCard } from "../../ui/Card";
import { ListRow } from "../../ui/ListRow";
import { ErrorNotice } from "../../ui/Notice";
import { Sheet } from "../../ui/Sheet";
import { Spinner } from "../../ui/Spinner";
import type { Fact } from "../FactList";

const EXPORT_OPTIONS: (Fact & { format: ExportFormat })[] = [
  {
    format: "pdf",
    icon: "document-outline",
    label: "PDF Report",
    detail: "Formatted to print or hand to a partner.",
  },
  {
    format: "text",
    icon: "text-outline",
    label: "Plain Text",
    detail: "The same report, for notes or email.",
  },
  {
    format: "recording",
    icon: "film-outline",
    label: "Recording",
    detail: "The original file, which is in no backup.",
  },
];

export function ExportSheet({
  completed,
  onClose,
}: {
  completed: CompletedAnalysis;
  onClose: () => void;
}): ReactNode {
  const { services } = useRuntime();
  const sharing = useMutation({
    mutationFn: (format: ExportFormat) => shareAnalysis(services, completed, format),
    onSuccess: onClose,
  });

  function startExport(format: ExportFormat): void {
    if (!sharing.isPending) sharing.mutate(format);
  }

  return (
    <Sheet title="Export" onClose={onClose}>
      <ListCard>
        {EXPORT_OPTIONS.map(({ format, ...row }) => (
          <ListRow
            key={format}
            {...row}
            accessory={sharing.isPending && sharing.variables === format && <Spinner />}
            onPress={() => startExport(format)}
          />
        ))}
      </ListCard>
      <ErrorNotice error={sharing.error} />
      <AppText variant="caption">Reports leave out your case notes.</AppText>
    </Sheet>
  );
}
