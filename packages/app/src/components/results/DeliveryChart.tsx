import type { SpeakerDelivery } from "@empanel/analysis/delivery/analyzeDelivery";
import type { DeliveryPoint } from "@empanel/analysis/delivery/deliveryWindows";
import { PACE_GUIDE, PITCH_DEVIATION_GUIDE } from "@empanel/analysis/delivery/guides";
import { formatTimestamp, type VoiceSummary } from "@empanel/shared";
import type { ReactNode } from "react";

import type { DeliveryMeasure } from "../../text/describeDelivery";
import { LineChart } from "../../ui/charts/LineChart";
import { computeExtent, type Interval } from "../../ui/charts/scales";
import { usePlayback } from "../playback/playbackContext";

interface ChartDefinition {
  unit: string;
  yTicks: Interval;
  /** Whether the range between the ticks is a guide. */
  isGuide: boolean;
  getValue: (point: DeliveryPoint, speakerVoice: VoiceSummary) => number | null;
}

const CHART_DEFINITIONS: Partial<Record<DeliveryMeasure["id"], ChartDefinition>> = {
  pace: {
    unit: "words a minute",
    yTicks: [PACE_GUIDE.min, PACE_GUIDE.max],
    isGuide: true,
    getValue: (point) => point.wordsPerMinute,
  },
  pitch: {
    unit: "semitones",
    yTicks: [PITCH_DEVIATION_GUIDE.min, PITCH_DEVIATION_GUIDE.max],
    isGuide: true,
    getValue: (point) => point.pitchDeviationSemitones,
  },
  loudness: {
    unit: "decibels from the usual level",
    yTicks: [-6, 6],
    isGuide: false,
    getValue: (point, speakerVoice) => Math.round(point.loudnessDb - speakerVoice.loudnessDb),
  },
};

/** Draws nothing for a measure that has no values over time. */
export function DeliveryChart({
  measure,
  delivery,
}: {
  measure: DeliveryMeasure;
  delivery: SpeakerDelivery;
}): ReactNode {
  const { durationSec, playFrom } = usePlayback();
  const definition = CHART_DEFINITIONS[measure.id];
  if (!definition) return null;

  const { unit, yTicks, isGuide, getValue } = definition;
  const points = delivery.points.flatMap((point) => {
    const value = getValue(point, delivery.voice);
    return value === null ? [] : [{ x: point.timeSec, y: value }];
  });
  if (points.length === 0) return null;

  const extent = computeExtent(points.map((point) => point.y));
  const extremePoints = [...new Set(extent)].flatMap(
    (value) => points.find((point) => point.y === value) ?? [],
  );
  return (
    <LineChart
      description={`${measure.title} over the recording ranges from ${extent[0]} to ${extent[1]} ${unit}.`}
      height={110}
      xDomain={[0, durationSec]}
      xLabels={["00:00", formatTimestamp(durationSec)]}
      yTicks={yTicks}
      hasTickLabels
      guideBand={isGuide ? yTicks : undefined}
      lines={[points]}
      markers={extremePoints.map((point) => ({
        ...point,
        tone: "primary",
        label: `${point.y} ${unit} at ${formatTimestamp(point.x)}`,
        onPress: () => playFrom(point.x),
      }))}
    />
  );
}
