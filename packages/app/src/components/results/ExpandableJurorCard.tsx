import type { Persona } from "@empanel/shared";
import { type PropsWithChildren, type ReactNode, useState } from "react";

import { Card, Separator } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column } from "../../ui/layout";
import { TouchTarget } from "../../ui/TouchTarget";
import { JurorIdentity } from "../jury/JurorAvatar";

interface ExpandableJurorCardProps extends PropsWithChildren {
  persona: Persona;
  /** Always shown. `children` appear when the card is expanded. */
  summary: ReactNode;
  isHighlighted?: boolean;
}

export function ExpandableJurorCard({
  persona,
  summary,
  isHighlighted,
  children,
}: ExpandableJurorCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card isHighlighted={isHighlighted}>
      <TouchTarget aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Column>
          <JurorIdentity persona={persona}>
            <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} />
          </JurorIdentity>
          {summary}
        </Column>
      </TouchTarget>
      {isExpanded && (
        <Column gap="lg">
          <Separator />
          {children}
        </Column>
      )}
    </Card>
  );
}
