import type { Moment, MomentEffect } from "@empanel/shared";
import type { ReactNode } from "react";

import { Badge } from "../../ui/Badge";
import { Column } from "../../ui/layout";
import { SeekableQuote } from "../playback/SeekableQuote";
import { EFFECT_APPEARANCES } from "./appearances";

interface MomentListProps {
  moments: Moment[];
  /** Without labels, the effects are not shown. */
  effectLabels?: Record<MomentEffect, string>;
}

export function MomentList({ moments, effectLabels }: MomentListProps): ReactNode {
  return (
    <Column gap="lg">
      {moments.map(({ effect, ...moment }, index) => (
        <SeekableQuote
          key={index}
          {...moment}
          badge={
            effectLabels && <Badge {...EFFECT_APPEARANCES[effect]} label={effectLabels[effect]} />
          }
        />
      ))}
    </Column>
  );
}
