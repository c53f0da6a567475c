import { MAX_PANEL_SIZE, MAX_TOTAL_JUROR_COUNT, MIN_PANEL_SIZE, PRESETS } from "@empanel/shared";

import type { AnalysisDetails } from "./analyses";

export interface PanelSizeRange {
  min: number;
  max: number;
}

export function getPanelSizeRange(existingJurorCount: number): PanelSizeRange {
  if (existingJurorCount === 0) return { min: MIN_PANEL_SIZE, max: MAX_PANEL_SIZE };
  return { min: 1, max: Math.min(MAX_PANEL_SIZE, MAX_TOTAL_JUROR_COUNT - existingJurorCount) };
}

/** A draft starts from its own panel, the last panel or the first preset; Add Jurors starts empty. */
export function getInitialPersonaIds(
  { analysis, result }: AnalysisDetails,
  lastPersonaIds: string[],
): string[] {
  if (result) return [];
  const candidates = [
    analysis.jurorPersonaIds,
    lastPersonaIds,
    ...PRESETS.map((preset) => preset.personaIds),
  ];
  return candidates.find((personaIds) => personaIds.length > 0)?.slice(0, MAX_PANEL_SIZE) ?? [];
}
