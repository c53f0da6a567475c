import { getLeanAlignment, type JurorResult, type PartySide } from "@empanel/shared";
import type { ReactNode } from "react";
import { View } from "react-native";

import { describeLean, LEAN_LABELS } from "../../text/labels";
import { Badge } from "../../ui/Badge";
import { ALIGNMENT_APPEARANCES } from "./appearances";

interface LeanBadgeProps {
  juror: JurorResult;
  partySide: PartySide;
}

export function LeanBadge({ juror, partySide }: LeanBadgeProps): ReactNode {
  return (
    <View accessible aria-label={describeLean(juror)}>
      <Badge
        {...ALIGNMENT_APPEARANCES[getLeanAlignment(juror.lean, partySide)]}
        label={`${LEAN_LABELS[juror.lean]} · ${juror.leanStrength}/5`}
      />
    </View>
  );
}
