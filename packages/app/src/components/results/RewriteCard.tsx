import type { Priority } from "@empanel/shared";
import type { ReactNode } from "react";

import { AppText } from "../../ui/AppText";
import { Card } from "../../ui/Card";
import { Column } from "../../ui/layout";
import { TintedBox } from "../../ui/Notice";
import { SeekableQuote } from "../playback/SeekableQuote";

export function RewriteCard({
  title,
  reason,
  weakLine,
  timeSec,
  rewrite,
  rewriteLabel = "Try instead",
}: Priority & { rewriteLabel?: string }): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="headline">{title}</AppText>
        <AppText color="textSecondary">{reason}</AppText>
      </Column>
      <SeekableQuote timeSec={timeSec} quote={weakLine} />
      <TintedBox tone="positive">
        <AppText variant="overline" color="positive">
          {rewriteLabel}
        </AppText>
        <AppText selectable>{rewrite}</AppText>
      </TintedBox>
    </Card>
  );
}
