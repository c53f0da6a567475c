import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import type { FakeBilling } from "../fakes/FakeBilling";
import { IS_ENGINE_CANNED } from "./settings";

/** Marks canned analyses as such. A tap selects the outcome of the fake store's next purchase. */
export function DevelopmentBar({ billing }: { billing: FakeBilling }): ReactNode {
  const [outcome, setOutcome] = useState(billing.outcome);
  return (
    <Pressable
      testID="development-bar"
      style={styles.bar}
      onPress={() => setOutcome(billing.selectNextOutcome())}
    >
      <Text style={styles.text}>
        {IS_ENGINE_CANNED ? "Dev: words and reactions are canned" : "Dev: real hosted analysis"} ·
        Store: {outcome}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: initialWindowMetrics?.insets.top, backgroundColor: "#F0BC5E" },
  text: { padding: 4, fontSize: 11, textAlign: "center", color: "#171B22" },
});
