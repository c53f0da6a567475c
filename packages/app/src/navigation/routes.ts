import type { Analysis, AnalysisStatus, QuotaErrorCode } from "@empanel/shared";
import { type Href, router } from "expo-router";

export type AnalysisScreenName =
  | "results"
  | "review"
  | "setup"
  | "rename"
  | "jury"
  | "processing"
  | "try-again"
  | "transcript"
  | "delivery"
  | "takeaways"
  | "objections"
  | "client";

const SCREEN_BY_STATUS: Record<AnalysisStatus, AnalysisScreenName> = {
  draft: "jury",
  queued: "processing",
  processing: "processing",
  failed: "processing",
  complete: "results",
};

export function getAnalysisHref(
  id: string,
  screenName: AnalysisScreenName,
  params: Record<string, string> = {},
): Href {
  return { pathname: `/analysis/[id]/${screenName}`, params: { id, ...params } };
}

export function getCompareHref(firstId: string, secondId: string): Href {
  return { pathname: "/compare", params: { firstId, secondId } };
}

export function openAnalysisScreen(id: string, screenName: AnalysisScreenName): void {
  router.navigate(getAnalysisHref(id, screenName));
}

/** Opens the screen that continues `analysis`. */
export function openAnalysis(analysis: Analysis): void {
  openAnalysisScreen(analysis.id, SCREEN_BY_STATUS[analysis.status]);
}

export function openSubscribePrompt(reason: QuotaErrorCode): void {
  router.navigate({ pathname: "/subscribe", params: { reason } });
}

export function returnToLibrary(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

/** A screen opened by a deep link can have an empty back stack. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
