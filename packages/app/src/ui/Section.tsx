import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "./AppText";
import { Column } from "./layout";

export function Section({
  title,
  caption,
  children,
}: PropsWithChildren<{ title: string; caption?: string }>): ReactNode {
  return (
    <Column>
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
      {children}
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </Column>
  );
}

export function LabeledText({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="overline">{label}</AppText>
      <AppText selectable>{text}</AppText>
    </Column>
  );
}

export function Heading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </Column>
  );
}
