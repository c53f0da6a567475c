import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { AppText } from "./AppText";
import { RADII, SPACING } from "./theme";
import { TouchTarget } from "./TouchTarget";

interface ChoiceProps<Value extends string> {
  values: readonly Value[];
  labels: Record<Value, string>;
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

function selectWithHaptics<Value>(onSelect: (value: Value) => void, value: Value): void {
  void selectionAsync();
  onSelect(value);
}

export function ChoiceChips<Value extends string>({
  values,
  labels,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" style={styles.chipGroup}>
      {values.map((value) => (
        <TouchTarget
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => selectWithHaptics(onSelect, value)}
        >
          <View style={[styles.chip, value === selectedValue && styles.selectedChip]}>
            <AppText
              variant="label"
              color={value === selectedValue ? "onPrimary" : "textPrimary"}
              isCentered
            >
              {labels[value]}
            </AppText>
          </View>
        </TouchTarget>
      ))}
    </View>
  );
}

export function SegmentedControl<Value extends string>({
  values,
  labels,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.track}>
      {values.map((value) => (
        <View
          key={value}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <TouchTarget
            role="tab"
            aria-selected={value === selectedValue}
            onPress={() => selectWithHaptics(onSelect, value)}
          >
            <AppText
              variant="label"
              color={value === selectedValue ? "primary" : "textSecondary"}
              isCentered
            >
              {labels[value]}
            </AppText>
          </TouchTarget>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chipGroup: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  chip: {
    marginVertical: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: theme.tints.neutral,
  },
  selectedChip: { backgroundColor: theme.colors.primary },
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: theme.tints.neutral,
  },
  segment: { flexGrow: 1, paddingHorizontal: SPACING.sm, borderRadius: RADII.control - 2 },
  selectedSegment: { backgroundColor: theme.colors.card },
}));
