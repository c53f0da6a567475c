import { type AnalysisMode, type RecordingKind, recordingKindSchema } from "@empanel/shared";
import { Redirect, router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LevelMeter } from "../../components/recorder/LevelMeter";
import { PermissionGate } from "../../components/recorder/PermissionGate";
import { TakeControls } from "../../components/recorder/TakeControls";
import { useRuntime, useUser } from "../../hooks/useRuntime";
import { useTake } from "../../hooks/useTake";
import { getAnalysisHref } from "../../navigation/routes";
import { HeaderActions } from "../../navigation/ThemedStack";
import type { CameraFacing } from "../../services/recorder";
import type { DraftInput } from "../../state/library/analyses";
import { IconButton } from "../../ui/Button";
import { SegmentedControl } from "../../ui/choices";
import { Column, ContentFrame } from "../../ui/layout";
import { Notice } from "../../ui/Notice";
import { ScreenFooter } from "../../ui/Screen";
import { RADII, SPACING } from "../../ui/theme";

const KIND_LABELS: Record<RecordingKind, string> = { video: "Video", audio: "Audio Only" };

const PLACEMENT_HINTS: Record<AnalysisMode, Record<RecordingKind, string>> = {
  presentation: {
    video: "Stand the phone upright where the jury would sit, with your hands in view.",
    audio: "Put the phone where the jury would sit.",
  },
  testimony: {
    video: "Camera on witness, phone upright. Ask your questions from off camera.",
    audio: "Put the phone near the witness, and speak up when you ask.",
  },
};

function Recorder({ input }: { input: DraftInput }): ReactNode {
  const { CaptureView } = useRuntime().services.recorder;
  const [kind, setKind] = useState<RecordingKind>("video");
  const [facing, setFacing] = useState<CameraFacing>(input.mode === "testimony" ? "back" : "front");
  const take = useTake(input);
  const { draftId, isStoppedByUser, isActive } = take;

  useEffect(() => {
    if (!draftId) return;
    router.dismissAll();
    router.push(getAnalysisHref(draftId, "review", isStoppedByUser ? {} : { ending: "automatic" }));
  }, [draftId, isStoppedByUser]);

  function selectKind(selectedKind: RecordingKind): void {
    if (selectedKind !== kind) take.setDevice(null);
    setKind(selectedKind);
  }

  return (
    <Column gap="md" isFlexible>
      <HeaderActions>
        {kind === "video" && !isActive && (
          <IconButton
            icon="camera-reverse-outline"
            label="Switch camera"
            onPress={() => setFacing(facing === "front" ? "back" : "front")}
          />
        )}
      </HeaderActions>
      {!isActive && (
        <ContentFrame>
          <SegmentedControl
            values={recordingKindSchema.options}
            labels={KIND_LABELS}
            selectedValue={kind}
            onSelect={selectKind}
          />
        </ContentFrame>
      )}
      <PermissionGate kind={kind}>
        <View style={styles.viewfinder}>
          <CaptureView kind={kind} facing={facing} onReady={take.setDevice} />
          {kind === "audio" && <LevelMeter level={take.level} />}
          {!isActive && (
            <View style={styles.hint}>
              <Notice tone="primary" message={PLACEMENT_HINTS[input.mode][kind]} />
            </View>
          )}
        </View>
        <ScreenFooter>
          <TakeControls take={take} kind={kind} />
        </ScreenFooter>
      </PermissionGate>
    </Column>
  );
}

export function RecorderScreen(): ReactNode {
  // Read once, because saving the take clears `pendingTake`.
  const [input] = useState(useUser().pendingTake);
  return input ? <Recorder input={input} /> : <Redirect href="/new" />;
}

const styles = StyleSheet.create((theme) => ({
  viewfinder: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    overflow: "hidden",
    backgroundColor: theme.colors.card,
  },
  hint: { position: "absolute", top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
}));
