import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { JuryGroup } from "../../state/results/jurySplit";
import { LEAN_LABELS } from "../../text/labels";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/layout";
import { RADII, type Tone } from "../../ui/theme";
import { ALIGNMENT_APPEARANCES } from "./appearances";

export function JurySplitBar({
  groups,
  isLarge,
}: {
  groups: JuryGroup[];
  isLarge?: boolean;
}): ReactNode {
  const shownGroups = groups
    .filter((group) => group.jurorCount > 0)
    .map((group) => ({ ...group, ...ALIGNMENT_APPEARANCES[group.alignment] }));
  const legend = shownGroups.map(({ lean, jurorCount, tone, icon }) => (
    <Row key={lean} gap="xs">
      <Icon name={icon} size={isLarge ? 28 : 15} color={tone} />
      <AppText variant={isLarge ? "title" : "label"}>
        {jurorCount} {LEAN_LABELS[lean]}
      </AppText>
    </Row>
  ));
  return (
    <Column>
      <View aria-hidden style={styles.bar}>
        {shownGroups.map(({ lean, jurorCount, tone }) => (
          <View key={lean} style={styles.segment(jurorCount, tone)} />
        ))}
      </View>
      {isLarge ? (
        legend
      ) : (
        <Row canWrap isJustified>
          {legend}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: { height: 12, flexDirection: "row", gap: 3 },
  segment: (flex: number, tone: Tone) => ({
    flex,
    borderRadius: RADII.pill,
    backgroundColor: theme.colors[tone],
  }),
}));
