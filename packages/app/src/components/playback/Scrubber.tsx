import { clampValue } from "@empanel/analysis/statistics";
import { formatTimestamp } from "@empanel/shared";
import { useValue } from "@legendapp/state/react";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../ui/AppText";
import { CHART_INSET } from "../../ui/charts/LineChart";
import { type Interval, scaleValue } from "../../ui/charts/scales";
import { Column, Row } from "../../ui/layout";
import { MIN_TOUCH_SIZE, RADII } from "../../ui/theme";
import { usePlayback } from "./playbackContext";

const ACCESSIBILITY_STEP_SEC = 10;

/** Draws the playhead over `children`, or over a plain track, and seeks on a tap or a drag. */
export function Scrubber({ children }: PropsWithChildren): ReactNode {
  const { durationSec, timeSec$, seekTo } = usePlayback();
  const timeSec = Math.min(useValue(timeSec$), durationSec);
  const [width, setWidth] = useState(0);
  const xRange: Interval = [CHART_INSET, width - CHART_INSET];

  function seekWithinRecording(targetSec: number): void {
    seekTo(clampValue(targetSec, 0, durationSec));
  }
  function seekToTouch({ x }: { x: number }): void {
    seekWithinRecording(scaleValue(x, xRange, [0, durationSec]));
  }

  return (
    <Column gap="none" isFlexible>
      <GestureDetector
        gesture={Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .onBegin(seekToTouch)
          .onUpdate(seekToTouch)}
      >
        <View
          collapsable={false}
          style={styles.touchArea}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          {children ?? <View style={styles.track} />}
          <View
            style={[styles.playhead, { left: scaleValue(timeSec, [0, durationSec], xRange) - 1 }]}
          />
        </View>
      </GestureDetector>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuetext={`${formatTimestamp(timeSec)} of ${formatTimestamp(durationSec)}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seekWithinRecording(
            timeSec +
              (nativeEvent.actionName === "increment"
                ? ACCESSIBILITY_STEP_SEC
                : -ACCESSIBILITY_STEP_SEC),
          )
        }
      >
        <Row isJustified>
          <AppText variant="label" isNumeric allowFontScaling={false}>
            {formatTimestamp(timeSec)}
          </AppText>
          {children ? (
            <AppText variant="caption" allowFontScaling={false}>
              Jury’s trust
            </AppText>
          ) : null}
          <AppText variant="caption" isNumeric allowFontScaling={false}>
            {formatTimestamp(durationSec)}
          </AppText>
        </Row>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  touchArea: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  track: {
    height: 4,
    marginHorizontal: CHART_INSET,
    borderRadius: RADII.pill,
    backgroundColor: theme.colors.border,
  },
  playhead: {
    position: "absolute",
    top: 4,
    bottom: 4,
    width: 2,
    borderRadius: RADII.pill,
    backgroundColor: theme.colors.textPrimary,
  },
}));
