import { formatTimestamp } from "@empanel/shared";
import type { ReactNode } from "react";

import { CLAMPED_TIME_LABEL, formatQuote } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Column, Row } from "../../ui/layout";
import { TouchTarget } from "../../ui/TouchTarget";
import { usePlayback } from "./playbackContext";

interface SeekableQuoteProps {
  timeSec: number | null;
  /** Empty for a moment that was only seen. */
  quote: string;
  isTimeClamped?: boolean;
  badge?: ReactNode;
  comment?: string;
}

export function SeekableQuote({
  timeSec,
  quote,
  isTimeClamped,
  badge,
  comment,
}: SeekableQuoteProps): ReactNode {
  const { playFrom } = usePlayback();
  const quoteText = quote ? <AppText variant="quote">{formatQuote(quote)}</AppText> : null;
  if (timeSec === null) return quoteText;
  return (
    <TouchTarget
      accessibilityHint="Plays the recording from here"
      onPress={() => playFrom(timeSec)}
    >
      <Column gap="xs">
        <Row gap="xs" canWrap>
          <Badge tone="primary" icon="play" label={formatTimestamp(timeSec)} />
          {badge}
          {isTimeClamped && (
            <Badge tone="warning" icon="help-circle-outline" label={CLAMPED_TIME_LABEL} />
          )}
        </Row>
        {quoteText}
        {comment ? <AppText color="textSecondary">{comment}</AppText> : null}
      </Column>
    </TouchTarget>
  );
}
