import type { ReactNode } from "react";

import type { LibraryFilter } from "../../state/library/analyses";
import { ChoiceChips } from "../../ui/choices";
import { Column } from "../../ui/layout";
import { TextBox } from "../../ui/TextField";

const FILTER_LABELS = { all: "All", presentation: "Presentations", testimony: "Testimony" };

export function LibraryFilters({
  filter,
  onChange,
}: {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}): ReactNode {
  return (
    <Column>
      <TextBox
        label="Search by title"
        placeholder="Search by title"
        returnKeyType="search"
        clearButtonMode="while-editing"
        autoCorrect={false}
        value={filter.searchText}
        onChangeText={(searchText) => onChange({ ...filter, searchText })}
      />
      <ChoiceChips
        values={["all", "presentation", "testimony"]}
        labels={FILTER_LABELS}
        selectedValue={filter.mode ?? "all"}
        onSelect={(mode) => onChange({ ...filter, mode: mode === "all" ? null : mode })}
      />
    </Column>
  );
}
