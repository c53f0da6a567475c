import { useMutation } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";

import { closeScreen } from "../navigation/routes";
import { Button } from "../ui/Button";
import { ErrorNotice } from "../ui/Notice";
import { Screen } from "../ui/Screen";
import { UnsavedChangesGuard } from "./LeaveGuard";

interface EditScreenProps<Values extends FieldValues> extends PropsWithChildren {
  form: UseFormReturn<Values>;
  onSave: (values: Values) => Promise<void>;
}

/** A form with a Save button. It closes once saved, and asks before discarding edits. */
export function EditScreen<Values extends FieldValues>({
  form,
  onSave,
  children,
}: EditScreenProps<Values>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const saving = useMutation({ mutationFn: onSave });
  // An effect, so that the guard is unmounted before the screen closes.
  useEffect(() => {
    if (saving.isSuccess) closeScreen();
  }, [saving.isSuccess]);

  const footer = (
    <>
      <ErrorNotice error={saving.error} />
      <Button
        label="Save"
        isLoading={saving.isPending}
        onPress={form.handleSubmit((values) => saving.mutate(values))}
      />
    </>
  );
  return (
    <Screen isFooterSticky footer={footer}>
      {children}
      {isDirty && !saving.isSuccess && <UnsavedChangesGuard />}
    </Screen>
  );
}
