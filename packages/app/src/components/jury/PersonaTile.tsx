import type { Persona } from "@empanel/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "../../ui/AppText";
import { IconButton } from "../../ui/Button";
import { PressableCard } from "../../ui/Card";
import { SelectionIcon } from "../../ui/Icon";
import { Row } from "../../ui/layout";
import { SPACING } from "../../ui/theme";
import { JurorAvatar } from "./JurorAvatar";

interface PersonaTileProps {
  persona: Persona;
  isSelected: boolean;
  onToggle: () => void;
  onShowProfile: () => void;
}

export function PersonaTile({
  persona,
  isSelected,
  onToggle,
  onShowProfile,
}: PersonaTileProps): ReactNode {
  return (
    <>
      <PressableCard
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`${persona.name}, ${persona.archetype}`}
        isHighlighted={isSelected}
        onPress={onToggle}
      >
        <Row isJustified>
          <JurorAvatar persona={persona} tone={isSelected ? "primary" : "neutral"} />
          <SelectionIcon isSelected={isSelected} />
        </Row>
        <AppText variant="headline" numberOfLines={2}>
          {persona.name}
        </AppText>
        <View style={styles.archetype}>
          <AppText variant="caption">{persona.archetype}</AppText>
        </View>
      </PressableCard>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      <View style={styles.profileButton}>
        <IconButton
          icon="information-circle-outline"
          label={`About ${persona.name}`}
          onPress={onShowProfile}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  archetype: { paddingRight: SPACING.xl },
  profileButton: { position: "absolute", right: 2, bottom: 0 },
});
