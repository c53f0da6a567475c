import type { Analysis } from "@empanel/shared";
import { LegendList } from "@legendapp/list/react-native";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { AnalysisActionsSheet } from "../../components/library/AnalysisActionsSheet";
import { AnalysisCard, SelectableAnalysisCard } from "../../components/library/AnalysisCard";
import { CompareBar } from "../../components/library/CompareBar";
import { LibraryFilters } from "../../components/library/LibraryFilters";
import { useLibraryPages } from "../../hooks/useLibraryPages";
import { HeaderActions } from "../../navigation/ThemedStack";
import type { LibraryFilter } from "../../state/library/analyses";
import { Button, IconButton } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { ContentFrame, Spacer } from "../../ui/layout";
import { QueryContent } from "../../ui/QueryContent";

const EMPTY_FILTER: LibraryFilter = { searchText: "", mode: null };

function openNewAnalysis(): void {
  router.navigate("/new");
}

function EmptyLibrary({
  isFiltered,
  onClearFilter,
}: {
  isFiltered: boolean;
  onClearFilter: () => void;
}): ReactNode {
  return isFiltered ? (
    <EmptyState
      icon="search-outline"
      title="No matches"
      message="No rehearsal fits that title and mode."
      action={{ label: "Show All", onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No rehearsals yet – start your first"
      message="Record an opening, a closing or a witness, and hear what a jury makes of it."
      action={{ label: "New Analysis", onPress: openNewAnalysis }}
    />
  );
}

export function LibraryScreen(): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  /** Null unless the user is choosing two analyses to compare. */
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const [actionsAnalysis, setActionsAnalysis] = useState<Analysis | null>(null);
  const query = useLibraryPages(filter);
  const analyses = query.data ?? [];
  const isFiltered = filter.searchText !== "" || filter.mode !== null || query.isPlaceholderData;

  function renderCard(analysis: Analysis): ReactNode {
    if (!selectedIds)
      return (
        <AnalysisCard analysis={analysis} onShowActions={() => setActionsAnalysis(analysis)} />
      );
    const isSelected = selectedIds.includes(analysis.id);
    const toggledIds = isSelected
      ? selectedIds.filter((id) => id !== analysis.id)
      : [...selectedIds.slice(-1), analysis.id];
    return (
      <SelectableAnalysisCard
        analysis={analysis}
        isSelected={isSelected}
        onToggle={() => setSelectedIds(toggledIds)}
      />
    );
  }

  return (
    <>
      <LegendList
        data={analyses}
        extraData={selectedIds}
        keyExtractor={(analysis) => analysis.id}
        recycleItems
        renderItem={({ item }) => (
          <ContentFrame>
            {renderCard(item)}
            <Spacer size="sm" />
          </ContentFrame>
        )}
        ListHeaderComponent={
          <ContentFrame>
            <Spacer size="sm" />
            {(isFiltered || analyses.length > 0) && (
              <LibraryFilters filter={filter} onChange={setFilter} />
            )}
            <Spacer size="sm" />
          </ContentFrame>
        }
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyLibrary isFiltered={isFiltered} onClearFilter={() => setFilter(EMPTY_FILTER)} />
            )}
          </QueryContent>
        }
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        contentInsetAdjustmentBehavior="automatic"
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ flex: 1 }}
      />
      <HeaderActions>
        {analyses.length > 1 && (
          <IconButton
            icon="git-compare-outline"
            label="Select two to compare"
            onPress={() => setSelectedIds(selectedIds ? null : [])}
          />
        )}
        <Button isCompact icon="add" label="New" onPress={openNewAnalysis} />
      </HeaderActions>
      {selectedIds && <CompareBar selectedIds={selectedIds} onClose={() => setSelectedIds(null)} />}
      {actionsAnalysis && (
        <AnalysisActionsSheet analysis={actionsAnalysis} onClose={() => setActionsAnalysis(null)} />
      )}
    </>
  );
}
