import { type AnalysisInput, analysisInputSchema } from "@empanel/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { applyDefaultTitle } from "../../text/labels";

const setupFormSchema = analysisInputSchema
  .extend({ hasWitnessConsent: z.boolean() })
  .refine((values) => values.mode === "presentation" || values.hasWitnessConsent, {
    path: ["hasWitnessConsent"],
    message: "Confirm that the witness agreed before you continue.",
  });
export type SetupFormValues = z.infer<typeof setupFormSchema>;
export type SetupForm = UseFormReturn<SetupFormValues>;

export function useSetupForm(defaultValues: SetupFormValues): SetupForm {
  return useForm({ defaultValues, resolver: zodResolver(setupFormSchema) });
}

export function convertSetupForm(values: SetupFormValues): AnalysisInput {
  return applyDefaultTitle(analysisInputSchema.parse(values));
}
