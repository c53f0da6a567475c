import type { PropsWithChildren, ReactNode } from "react";

import type { CompletedAnalysis } from "../../state/library/analyses";
import { listReactions } from "../../state/results/trust";
import { PlayerLayout } from "../playback/PlayerLayout";
import { TrustChart } from "./TrustChart";

/** The player, with the whole panel's trust as its scrubber. */
export function ResultPlayerLayout({
  analysis,
  recording,
  result,
  children,
}: PropsWithChildren<CompletedAnalysis>): ReactNode {
  const reactions = listReactions(result.jurorResults, analysis);
  return (
    <PlayerLayout
      recording={recording}
      timeline={<TrustChart subject="The jury" reactions={reactions} isCompact />}
    >
      {children}
    </PlayerLayout>
  );
}
