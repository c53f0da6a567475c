import type { Persona } from "@empanel/shared";
import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "../../ui/AppText";
import { CircledIcon, type IconName } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import type { Tone } from "../../ui/theme";

const ICONS_BY_PERSONA_ID: Record<string, IconName> = {
  skeptic: "search",
  empath: "heart",
  analyst: "git-network",
  numbers: "calculator",
  "business-owner": "storefront",
  watchdog: "megaphone",
  "rule-follower": "shield-checkmark",
  dissenter: "hand-left",
  storyteller: "book",
  "self-reliant": "leaf",
  survivor: "bandage",
  scroller: "flash",
  mediator: "people",
  "people-reader": "eye",
};

export function getPersonaIcon(persona: Persona): IconName {
  return ICONS_BY_PERSONA_ID[persona.id] ?? "person";
}

export function JurorAvatar({
  persona,
  size,
  tone,
}: {
  persona: Persona;
  size?: number;
  tone?: Tone;
}): ReactNode {
  return <CircledIcon name={getPersonaIcon(persona)} size={size} tone={tone} />;
}

/** A juror's avatar and name, with `children` at the trailing end. */
export function JurorIdentity({
  persona,
  children,
}: PropsWithChildren<{ persona: Persona }>): ReactNode {
  return (
    <Row gap="md">
      <JurorAvatar persona={persona} />
      <Column gap="none" isFlexible>
        <AppText variant="headline">{persona.name}</AppText>
        <AppText variant="caption">{persona.archetype}</AppText>
      </Column>
      {children}
    </Row>
  );
}
