import type { ReactNode } from "react";

import { ListCard } from "../ui/Card";
import { ListRow, type ListRowProps } from "../ui/ListRow";

export type Fact = Pick<ListRowProps, "icon" | "label" | "detail">;

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <ListCard>
      {facts.map((fact) => (
        <ListRow key={fact.label} {...fact} />
      ))}
    </ListCard>
  );
}
