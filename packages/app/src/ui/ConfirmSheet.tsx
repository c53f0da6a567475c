import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Column } from "./layout";
import { ErrorNotice } from "./Notice";
import { Sheet, type SheetProps } from "./Sheet";

interface ConfirmSheetProps extends SheetProps {
  message: string;
  confirmLabel: string;
  onConfirm: () => Promise<void> | void;
}

/** Asks before a destructive action, and stays open with the error if `onConfirm` fails. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <ErrorNotice error={confirmation.error} />
      <Column>
        <Button
          variant="destructive"
          label={confirmLabel}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        {children}
        <Button variant="plain" label="Cancel" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
