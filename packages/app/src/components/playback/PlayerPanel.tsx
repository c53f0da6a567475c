import type { RecordingKind } from "@empanel/shared";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "../../ui/Button";
import { CircledIcon } from "../../ui/Icon";
import { ContentFrame, Row } from "../../ui/layout";
import { Notice } from "../../ui/Notice";
import { RADII, SPACING } from "../../ui/theme";
import { TouchTarget } from "../../ui/TouchTarget";
import { Scrubber } from "./Scrubber";

const VIDEO_SCREEN_HEIGHT_FRACTION = 0.22;

export interface PlayerPanelProps {
  kind: RecordingKind;
  timeline?: ReactNode;
  video?: ReactNode;
  isPlaying?: boolean;
  errorMessage?: string;
  onTogglePlayback?: () => void;
  onEnterFullscreen?: () => void;
}

export function PlayerPanel({
  kind,
  timeline,
  video,
  isPlaying,
  errorMessage,
  onTogglePlayback,
  onEnterFullscreen,
}: PlayerPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <ContentFrame>
        <View style={kind === "video" ? styles.videoFrame : styles.collapsed}>{video}</View>
        {errorMessage ? (
          <Notice tone="warning" message={errorMessage} />
        ) : (
          <Row gap="md">
            <TouchTarget aria-label={isPlaying ? "Pause" : "Play"} onPress={onTogglePlayback}>
              <CircledIcon name={isPlaying ? "pause" : "play"} size={48} />
            </TouchTarget>
            <Scrubber>{timeline}</Scrubber>
            {kind === "video" && (
              <IconButton
                icon="expand-outline"
                label="Full screen"
                onPress={() => onEnterFullscreen?.()}
              />
            )}
          </Row>
        )}
      </ContentFrame>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  panel: {
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.border,
  },
  videoFrame: {
    height: runtime.screen.height * VIDEO_SCREEN_HEIGHT_FRACTION,
    marginBottom: SPACING.xs,
    borderRadius: RADII.card,
    overflow: "hidden",
    backgroundColor: "black",
  },
  collapsed: { height: 0, overflow: "hidden" },
}));
