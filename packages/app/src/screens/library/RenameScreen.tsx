import { analysisTitleSchema } from "@empanel/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { AnalysisLoader } from "../../components/AnalysisLoader";
import { EditScreen } from "../../components/EditScreen";
import { useRuntime } from "../../hooks/useRuntime";
import { type AnalysisDetails, updateAnalysis } from "../../state/library/analyses";
import { TextField } from "../../ui/TextField";

const renameFormSchema = z.object({ title: analysisTitleSchema.min(1, "Enter a title.") });

function RenameForm({ analysis }: AnalysisDetails): ReactNode {
  const { database } = useRuntime();
  const form = useForm({
    defaultValues: { title: analysis.title },
    resolver: zodResolver(renameFormSchema),
  });
  return (
    <EditScreen form={form} onSave={(changes) => updateAnalysis(database, analysis.id, changes)}>
      <TextField control={form.control} name="title" label="Title" autoFocus returnKeyType="done" />
    </EditScreen>
  );
}

export function RenameScreen(): ReactNode {
  return <AnalysisLoader Content={RenameForm} />;
}
