import { getMaxDurationSec } from "@empanel/shared";
import { useMutation } from "@tanstack/react-query";
import { Redirect, router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";

import { useRuntime, useUser } from "../../hooks/useRuntime";
import { getAnalysisHref } from "../../navigation/routes";
import { importRecording } from "../../state/library/drafts";
import { getActivePlan } from "../../state/UserStore";
import { Button } from "../../ui/Button";
import { Grid } from "../../ui/layout";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { UnsavedChangesGuard } from "../LeaveGuard";
import { convertSetupForm, type SetupForm } from "./setupForm";

type RecordingSource = "recorder" | "files" | "photos";

/** The buttons that record or import a take with the setup in `form`. */
export function SourceActions({
  form,
  parentAnalysisId,
}: {
  form: SetupForm;
  parentAnalysisId: string | null;
}): ReactNode {
  const runtime = useRuntime();
  const maxDurationSec = getMaxDurationSec(getActivePlan(useUser()));
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const isFocused = useIsFocused();

  /** Returns the id of the imported draft, or null when nothing was imported. */
  async function openSource(source: RecordingSource): Promise<string | null> {
    const input = { ...convertSetupForm(form.getValues()), parentAnalysisId };
    if (source === "recorder") {
      await runtime.userStore.updatePreferences({ pendingTake: input });
      router.navigate("/record");
      return null;
    }
    const { mediaPicker } = runtime.services;
    const file = await (source === "files"
      ? mediaPicker.pickFromFiles()
      : mediaPicker.pickFromPhotos());
    return file && importRecording(runtime, input, file, maxDurationSec);
  }
  const { mutate, data: draftId, error, isPending } = useMutation({ mutationFn: openSource });

  if (draftId) return <Redirect href={getAnalysisHref(draftId, "jury")} />;
  const hasTypedText = dirtyFields.title || dirtyFields.caseNotes || dirtyFields.opposingArgument;
  return (
    <>
      {hasTypedText && isFocused && <UnsavedChangesGuard />}
      <ErrorNotice error={error} />
      {Object.keys(errors).length > 0 && (
        <Notice tone="warning" message="One of the answers above needs attention." />
      )}
      <Button
        icon="radio-button-on"
        label={isPending ? "Opening…" : "Record"}
        isLoading={isPending}
        onPress={form.handleSubmit(() => mutate("recorder"))}
      />
      <Grid minColumnWidth={130}>
        <Button
          variant="secondary"
          icon="folder-outline"
          label="Import File"
          isDisabled={isPending}
          onPress={form.handleSubmit(() => mutate("files"))}
        />
        <Button
          variant="secondary"
          icon="images-outline"
          label="Photos"
          isDisabled={isPending}
          onPress={form.handleSubmit(() => mutate("photos"))}
        />
      </Grid>
    </>
  );
}
