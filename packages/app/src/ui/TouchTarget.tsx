import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { MIN_TOUCH_SIZE } from "./theme";

/** A pressable area of at least 44 pt that dims while pressed or disabled. */
export function TouchTarget(props: Omit<PressableProps, "style">): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [styles.target, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.5 },
});
