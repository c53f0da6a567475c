import type { Speaker } from "@empanel/shared";

interface FindingLocation {
  speaker: Speaker;
  timeSec: number;
  /** The transcript segment at, or next to, the finding. */
  quote: string;
}

export type DeliveryFinding = FindingLocation &
  (
    | { kind: "fastPace" | "slowPace"; wordsPerMinute: number }
    | { kind: "longPause" | "slowAnswer"; durationSec: number }
    | { kind: "filler" | "hedge"; phrase: string }
  );
