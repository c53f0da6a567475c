import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "../AppText";

const SIZE = 116;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: "none",
};

export function ScoreRing({ score }: { score: number }): ReactNode {
  const { theme } = useUnistyles();
  return (
    <View accessible role="img" aria-label={`Overall score ${score} out of 100`}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={theme.tints.neutral} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={theme.colors.primary}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform={`rotate(-90 ${SIZE / 2} ${SIZE / 2})`}
        />
      </Svg>
      <View style={styles.center}>
        <AppText variant="largeTitle" isNumeric allowFontScaling={false}>
          {score}
        </AppText>
        <AppText variant="caption" allowFontScaling={false}>
          Overall
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: "absolute",
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
