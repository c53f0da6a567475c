import { formatTimestamp } from "@empanel/shared";
import type { ReactNode } from "react";

import { computeTrustTimeline, type Reaction } from "../../state/results/trust";
import { EFFECT_LABELS, formatCount } from "../../text/labels";
import { LineChart } from "../../ui/charts/LineChart";
import { usePlayback } from "../playback/playbackContext";
import { EFFECT_APPEARANCES } from "./appearances";

function describeTrust(subject: string, reactions: Reaction[]): string {
  const riseCount = reactions.filter((reaction) => reaction.trustChange > 0).length;
  const fallCount = reactions.filter((reaction) => reaction.trustChange < 0).length;
  return `${subject}’s trust over the recording: it rose ${formatCount(riseCount, "time")} and fell ${formatCount(fallCount, "time")}.`;
}

interface TrustChartProps {
  /** Whose trust the chart shows, for its text alternative. */
  subject: string;
  reactions: Reaction[];
  /** Draws the line alone, for the player's scrubber. */
  isCompact?: boolean;
}

export function TrustChart({ subject, reactions, isCompact }: TrustChartProps): ReactNode {
  const { durationSec, playFrom } = usePlayback();
  const markers = computeTrustTimeline(reactions).map(
    ({ reaction: { timeSec, effect }, level }) => ({
      x: Math.min(timeSec, durationSec),
      y: level,
      tone: EFFECT_APPEARANCES[effect].tone,
      label: `${EFFECT_LABELS[effect]} at ${formatTimestamp(timeSec)}`,
      onPress: () => playFrom(timeSec),
    }),
  );
  // Trust holds its level until the next reaction.
  const steps = markers.flatMap((marker, index) => [
    { x: marker.x, y: markers[index - 1]?.y ?? 0 },
    marker,
  ]);
  const chartProps = {
    description: describeTrust(subject, reactions),
    lines: [[{ x: 0, y: 0 }, ...steps, { x: durationSec, y: markers.at(-1)?.y ?? 0 }]],
    yTicks: [0],
  };

  if (isCompact) return <LineChart {...chartProps} height={52} xDomain={[0, durationSec]} />;
  return (
    <LineChart
      {...chartProps}
      height={96}
      xDomain={[0, durationSec]}
      xLabels={["00:00", formatTimestamp(durationSec)]}
      markers={markers}
    />
  );
}
