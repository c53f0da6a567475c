import type { LeanAlignment, MomentEffect } from "@empanel/shared";

import type { BadgeAppearance } from "../../ui/Badge";

export const ALIGNMENT_APPEARANCES: Record<LeanAlignment, BadgeAppearance> = {
  supporting: { tone: "positive", icon: "checkmark-circle" },
  undecided: { tone: "neutral", icon: "help-circle" },
  opposing: { tone: "negative", icon: "close-circle" },
};

export const EFFECT_APPEARANCES: Record<MomentEffect, BadgeAppearance> = {
  trustUp: { tone: "positive", icon: "trending-up" },
  trustDown: { tone: "negative", icon: "trending-down" },
  sway: { tone: "warning", icon: "star" },
  note: { tone: "neutral", icon: "bookmark-outline" },
};

export function getChangeAppearance(change: number): BadgeAppearance {
  if (change === 0) return { tone: "neutral", icon: "reorder-two" };
  return change > 0 ? EFFECT_APPEARANCES.trustUp : EFFECT_APPEARANCES.trustDown;
}
