import { formatTimestamp } from "@empanel/shared";
import type { ReactNode } from "react";

import type { CompletedAnalysis } from "../../state/library/analyses";
import { findExtremeMoments, groupReactionsBySegment } from "../../state/results/trust";
import { getExtremeMomentLabel } from "../../text/labels";
import { Badge } from "../../ui/Badge";
import { Row } from "../../ui/layout";
import { TouchTarget } from "../../ui/TouchTarget";
import { usePlayback } from "../playback/playbackContext";
import { getChangeAppearance } from "./appearances";

export function ExtremeMoments({ analysis, result }: CompletedAnalysis): ReactNode {
  const { playFrom } = usePlayback();
  return (
    <Row gap="xs" canWrap>
      {findExtremeMoments(groupReactionsBySegment(result, analysis)).map(
        ({ segment, netTrustChange }) => (
          <TouchTarget key={netTrustChange} onPress={() => playFrom(segment.startSec)}>
            <Badge
              {...getChangeAppearance(netTrustChange)}
              label={`${getExtremeMomentLabel(netTrustChange)} ${formatTimestamp(segment.startSec)}`}
            />
          </TouchTarget>
        ),
      )}
    </Row>
  );
}
