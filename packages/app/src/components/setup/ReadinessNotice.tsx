import { getQuotaErrorCode, getRemainingAnalysisCount } from "@empanel/shared";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { useRuntime, useUser } from "../../hooks/useRuntime";
import { openSubscribePrompt } from "../../navigation/routes";
import { getActiveRoute } from "../../state/UserStore";
import { ERROR_MESSAGES } from "../../text/errorMessages";
import { ErrorNotice, Notice } from "../../ui/Notice";
import { SignInPrompt } from "../account/SignInPrompt";

/** Android reports no progress for a language download, so support is polled after one starts. */
const DOWNLOAD_POLL_INTERVAL_MS = 15_000;

function SpeechSupportNotice(): ReactNode {
  const { services, userStore } = useRuntime();
  const installation = useMutation({
    mutationFn: () => services.speechRecognizer.installLanguage(),
  });
  const { data: support, error } = useQuery({
    queryKey: ["speechSupport", installation.isSuccess],
    queryFn: () => services.speechRecognizer.checkSupport(),
    refetchInterval: ({ state }) =>
      installation.isSuccess && state.data !== "available" && DOWNLOAD_POLL_INTERVAL_MS,
  });

  if (!support || support === "available") return <ErrorNotice error={error} />;
  const action =
    support === "speech_language_missing"
      ? {
          label: installation.isSuccess ? "Download Requested" : "Install English",
          onPress: installation.mutate,
        }
      : {
          label: "Use an Empanel Plan",
          onPress: () => userStore.updatePreferences({ isOwnKeyEnabled: false }),
        };
  return (
    <>
      <Notice tone="warning" message={ERROR_MESSAGES[support]} action={action} />
      <ErrorNotice error={installation.error} />
    </>
  );
}

/** Says, before the user records, what would stop the analysis on the active route. */
export function ReadinessNotice(): ReactNode {
  const user = useUser();
  if (getActiveRoute(user) === "byok") return <SpeechSupportNotice />;
  if (!user.account) return <SignInPrompt />;
  if (getRemainingAnalysisCount(user.account) > 0) return null;
  const reason = getQuotaErrorCode(user.account);
  return (
    <Notice
      tone="warning"
      message={`${ERROR_MESSAGES[reason]} New recordings wait as drafts.`}
      action={{ label: "See Options", onPress: () => openSubscribePrompt(reason) }}
    />
  );
}
