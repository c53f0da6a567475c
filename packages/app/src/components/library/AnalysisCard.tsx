import type { Analysis, AnalysisStatus } from "@empanel/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { openAnalysis } from "../../navigation/routes";
import { describeAnalysis } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Badge, type BadgeAppearance } from "../../ui/Badge";
import { IconButton } from "../../ui/Button";
import { PressableCard } from "../../ui/Card";
import { Icon, SelectionIcon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { RADII, SPACING } from "../../ui/theme";

const STATUS_BADGES: Record<AnalysisStatus, BadgeAppearance & { label: string }> = {
  draft: { label: "Draft", tone: "neutral", icon: "create-outline" },
  queued: { label: "Waiting", tone: "warning", icon: "time-outline" },
  processing: { label: "With the jury", tone: "primary", icon: "hourglass-outline" },
  complete: { label: "Complete", tone: "positive", icon: "checkmark" },
  failed: { label: "Failed", tone: "negative", icon: "alert-circle-outline" },
};

function AnalysisSummary({
  analysis,
  accessory,
}: {
  analysis: Analysis;
  accessory?: ReactNode;
}): ReactNode {
  const { title, scores, status, mode } = analysis;
  return (
    <Row gap="md">
      <View style={styles.scoreTile}>
        {scores ? (
          <AppText
            variant="title"
            color="primary"
            isNumeric
            allowFontScaling={false}
            aria-label={`Score ${scores.overall}`}
          >
            {scores.overall}
          </AppText>
        ) : (
          <Icon
            name={mode === "testimony" ? "chatbubbles-outline" : "mic-outline"}
            size={24}
            color="primary"
          />
        )}
      </View>
      <Column gap="xs" isFlexible>
        <AppText variant="headline" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption">{describeAnalysis(analysis)}</AppText>
        <Row>
          <Badge {...STATUS_BADGES[status]} />
        </Row>
      </Column>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

export function AnalysisCard({
  analysis,
  onShowActions,
}: {
  analysis: Analysis;
  onShowActions: () => void;
}): ReactNode {
  return (
    <View>
      <PressableCard onPress={() => openAnalysis(analysis)} onLongPress={onShowActions}>
        <AnalysisSummary analysis={analysis} />
      </PressableCard>
      <View style={styles.actionsButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${analysis.title}`}
          onPress={onShowActions}
        />
      </View>
    </View>
  );
}

export function SelectableAnalysisCard({
  analysis,
  isSelected,
  onToggle,
}: {
  analysis: Analysis;
  isSelected: boolean;
  onToggle: () => void;
}): ReactNode {
  return (
    <PressableCard
      role="checkbox"
      aria-checked={isSelected}
      isHighlighted={isSelected}
      disabled={analysis.status !== "complete"}
      onPress={onToggle}
    >
      <AnalysisSummary analysis={analysis} accessory={<SelectionIcon isSelected={isSelected} />} />
    </PressableCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  scoreTile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    backgroundColor: theme.tints.primary,
  },
  accessory: { width: SPACING.xl },
  actionsButton: { position: "absolute", top: 2, right: SPACING.xs },
}));
