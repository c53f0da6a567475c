import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Rect } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { AppText } from "../AppText";
import type { Action } from "../Button";
import { Row } from "../layout";
import { RADII, type Tone } from "../theme";
import {
  type ChartPoint,
  computeExtent,
  computeTouchInterval,
  type Interval,
  scaleValue,
} from "./scales";

/** Keeps markers at the ends of the domains inside the drawing. */
export const CHART_INSET = 8;
const TICK_LABEL_WIDTH = 30;
const TICK_LABEL_HEIGHT = 18;

export interface ChartMarker extends ChartPoint, Action {
  tone: Tone;
}

interface LineChartProps {
  /** The text alternative. */
  description: string;
  height: number;
  xDomain: Interval;
  lines: ChartPoint[][];
  /** Values that get a grid line. The y domain covers them and every point. */
  yTicks: number[];
  hasTickLabels?: boolean;
  /** The labels under the two ends of the x axis. */
  xLabels?: [string, string];
  guideBand?: Interval;
  markers?: ChartMarker[];
}

export function LineChart({
  description,
  height,
  xDomain,
  lines,
  yTicks,
  hasTickLabels,
  xLabels,
  guideBand,
  markers = [],
}: LineChartProps): ReactNode {
  const { theme } = useUnistyles();
  const [width, setWidth] = useState(0);
  const left = hasTickLabels ? TICK_LABEL_WIDTH : 0;
  const yDomain = computeExtent([...yTicks, ...lines.flat().map((point) => point.y)]);

  function scaleX(value: number): number {
    return scaleValue(value, xDomain, [left + CHART_INSET, width - CHART_INSET]);
  }
  function scaleY(value: number): number {
    return scaleValue(value, yDomain, [height - CHART_INSET, CHART_INSET]);
  }
  const markerPositions = markers.map((marker) => scaleX(marker.x));

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View accessible role="img" aria-label={description}>
        <Svg width="100%" height={height}>
          {guideBand && (
            <Rect
              x={left}
              y={scaleY(guideBand[1])}
              width="100%"
              height={scaleY(guideBand[0]) - scaleY(guideBand[1])}
              fill={theme.tints.positive}
            />
          )}
          {yTicks.map((tick) => (
            <Line
              key={tick}
              x1={left}
              x2={width}
              y1={scaleY(tick)}
              y2={scaleY(tick)}
              stroke={theme.colors.border}
              strokeDasharray={[3, 3]}
            />
          ))}
          <G
            fill="none"
            stroke={theme.colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
            strokeLinecap="round"
          >
            {lines.map((points, index) => (
              <Polyline
                key={index}
                points={points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(" ")}
              />
            ))}
          </G>
          {markers.map(({ x, y, tone }, index) => (
            <Circle
              key={index}
              cx={scaleX(x)}
              cy={scaleY(y)}
              r={5}
              fill={theme.colors[tone]}
              stroke={theme.colors.card}
              strokeWidth={1.5}
            />
          ))}
        </Svg>
        {hasTickLabels &&
          yTicks.map((tick) => (
            <View key={tick} style={styles.tickLabel(scaleY(tick) - TICK_LABEL_HEIGHT / 2)}>
              <AppText variant="caption" isNumeric allowFontScaling={false}>
                {tick}
              </AppText>
            </View>
          ))}
      </View>
      {xLabels && (
        <View aria-hidden style={styles.xAxis(left)}>
          <Row isJustified>
            <AppText variant="caption" isNumeric>
              {xLabels[0]}
            </AppText>
            <AppText variant="caption" isNumeric>
              {xLabels[1]}
            </AppText>
          </Row>
        </View>
      )}
      {markers.map(({ x, label, onPress }, index) => {
        const [start, end] = computeTouchInterval(scaleX(x), markerPositions);
        return (
          <Pressable
            key={index}
            role="button"
            aria-label={label}
            onPress={onPress}
            style={({ pressed }) => [
              styles.touchColumn,
              pressed && styles.pressedColumn,
              { left: start, width: end - start, height },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tickLabel: (top: number) => ({ position: "absolute", top }),
  xAxis: (paddingLeft: number) => ({ paddingLeft }),
  touchColumn: { position: "absolute", top: 0, borderRadius: RADII.control },
  pressedColumn: { backgroundColor: theme.colors.primary, opacity: 0.15 },
}));
