import type { ReactNode } from "react";
import Svg, { Circle, G, Rect } from "react-native-svg";

import { THEMES } from "./theme";

const { primary, onPrimary } = THEMES.light.colors;

/** The app icon's mark: six jurors behind the rail of a jury box. */
export function Logo(): ReactNode {
  return (
    <Svg aria-hidden width={48} height={48} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={primary} />
      <G fill={onPrimary}>
        {[29, 50, 71].map((centerX) => (
          <G key={centerX}>
            <Circle cx={centerX} cy={31} r={8} opacity={0.6} />
            <Circle cx={centerX} cy={52} r={8} />
          </G>
        ))}
        <Rect x={19} y={66} width={62} height={10} rx={5} />
      </G>
    </Svg>
  );
}
