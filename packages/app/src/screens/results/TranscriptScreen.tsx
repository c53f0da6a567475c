import { formatTimestamp } from "@empanel/shared";
import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ResultLoader } from "../../components/AnalysisLoader";
import { usePlayback } from "../../components/playback/playbackContext";
import { getChangeAppearance } from "../../components/results/appearances";
import { ResultPlayerLayout } from "../../components/results/ResultPlayerLayout";
import type { CompletedAnalysis } from "../../state/library/analyses";
import {
  findSegmentIndex,
  groupReactionsBySegment,
  type SegmentReactions,
} from "../../state/results/trust";
import { SPEAKER_LABELS } from "../../text/labels";
import { normalizeSearchText } from "../../text/normalizeSearchText";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { EmptyState } from "../../ui/EmptyState";
import { ContentFrame, Row, Spacer } from "../../ui/layout";
import { TextBox } from "../../ui/TextField";
import { RADII, SPACING } from "../../ui/theme";
import { TouchTarget } from "../../ui/TouchTarget";

/** The active line's position in the list, from 0 (top) to 1 (bottom). */
const ACTIVE_LINE_POSITION = 0.3;

interface TranscriptLineProps extends SegmentReactions {
  isActive: boolean;
  onPress: () => void;
}

function TranscriptLine({ segment, reactions, isActive, onPress }: TranscriptLineProps): ReactNode {
  return (
    <ContentFrame>
      <TouchTarget aria-selected={isActive} onPress={onPress}>
        <View style={[styles.line, isActive && styles.activeLine]}>
          <Row>
            <AppText variant="label" color="primary" isNumeric>
              {formatTimestamp(segment.startSec)}
            </AppText>
            {segment.speaker !== "presenter" && (
              <AppText variant="overline">{SPEAKER_LABELS[segment.speaker]}</AppText>
            )}
          </Row>
          <AppText variant="quote">{segment.text}</AppText>
          <Row gap="xs" canWrap>
            {reactions.map(({ persona, trustChange }, index) => (
              <Badge key={index} {...getChangeAppearance(trustChange)} label={persona.name} />
            ))}
          </Row>
        </View>
      </TouchTarget>
    </ContentFrame>
  );
}

function TranscriptList({ analysis, result }: CompletedAnalysis): ReactNode {
  const { segments } = result.transcript;
  const { timeSec$, playFrom } = usePlayback();
  const listRef = useRef<LegendListRef>(null);
  const [searchText, setSearchText] = useState("");
  /** Scrolling by hand stops the list from following playback, and tapping a line resumes it. */
  const [isFollowing, setIsFollowing] = useState(true);
  const activeIndex = useValue(() => findSegmentIndex(segments, timeSec$.get()));
  const searchTerm = normalizeSearchText(searchText);
  const lines = groupReactionsBySegment(result, analysis).filter(({ segment }) =>
    normalizeSearchText(segment.text).includes(searchTerm),
  );

  useEffect(() => {
    if (isFollowing && searchTerm === "" && activeIndex >= 0) {
      void listRef.current?.scrollToIndex({
        index: activeIndex,
        viewPosition: ACTIVE_LINE_POSITION,
      });
    }
  }, [activeIndex, isFollowing, searchTerm]);

  function playLine(startSec: number): void {
    setIsFollowing(true);
    playFrom(startSec);
  }

  return (
    <>
      <ContentFrame>
        <Spacer size="md" />
        <TextBox
          label="Search the transcript"
          placeholder="Search the transcript"
          returnKeyType="search"
          clearButtonMode="while-editing"
          value={searchText}
          onChangeText={setSearchText}
        />
        <Spacer size="sm" />
      </ContentFrame>
      <LegendList
        ref={listRef}
        data={lines}
        extraData={activeIndex}
        keyExtractor={({ segment }) => `${segment.startSec}/${segment.text}`}
        recycleItems
        renderItem={({ item }) => (
          <TranscriptLine
            {...item}
            isActive={item.segment === segments[activeIndex]}
            onPress={() => playLine(item.segment.startSec)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No matches"
            message="The transcript is machine-made, so try a shorter word."
          />
        }
        ListFooterComponent={<View style={styles.footer} />}
        onScrollBeginDrag={() => setIsFollowing(false)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        style={{ flex: 1 }}
      />
    </>
  );
}

function Transcript(completed: CompletedAnalysis): ReactNode {
  return (
    <ResultPlayerLayout {...completed}>
      <TranscriptList {...completed} />
    </ResultPlayerLayout>
  );
}

export function TranscriptScreen(): ReactNode {
  return <ResultLoader Content={Transcript} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  line: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: "transparent",
  },
  activeLine: { backgroundColor: theme.colors.card, borderColor: theme.colors.primary },
  footer: { height: SPACING.xl + runtime.insets.bottom },
}));
