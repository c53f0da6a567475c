import type { Recording } from "@empanel/shared";
import { useQuery } from "@tanstack/react-query";
import { useEvent } from "expo";
import { useIsFocused } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { type PropsWithChildren, type ReactNode, useEffect, useRef, useState } from "react";

import { useRuntime } from "../../hooks/useRuntime";
import { getErrorMessage } from "../../text/errorMessages";
import { Column } from "../../ui/layout";
import { connectPlayer } from "./connectPlayer";
import { createPlayback, PlaybackContext, usePlayback } from "./playbackContext";
import { PlayerPanel, type PlayerPanelProps } from "./PlayerPanel";

const VIDEO_STYLE = { width: "100%", height: "100%" } as const;

function ActivePlayer({ uri, ...panelProps }: PlayerPanelProps & { uri: string }): ReactNode {
  const playback = usePlayback();
  const player = useVideoPlayer(uri);
  const videoRef = useRef<VideoView>(null);
  const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
  const { status } = useEvent(player, "statusChange", { status: player.status });
  useEffect(() => connectPlayer(player, playback), [player, playback]);

  function togglePlayback(): void {
    if (isPlaying) player.pause();
    else if (player.currentTime >= playback.durationSec) playback.playFrom(0);
    else player.play();
  }

  return (
    <PlayerPanel
      {...panelProps}
      isPlaying={isPlaying}
      errorMessage={status === "error" ? "This recording can’t be played." : undefined}
      video={
        <VideoView
          ref={videoRef}
          player={player}
          style={VIDEO_STYLE}
          nativeControls={false}
          playsInline
          surfaceType="textureView"
        />
      }
      onTogglePlayback={togglePlayback}
      onEnterFullscreen={() => videoRef.current?.enterFullscreen()}
    />
  );
}

interface PlayerLayoutProps extends PropsWithChildren {
  recording: Recording;
  timeline?: ReactNode;
}

/** Pins a player above `children`, which seek it through `usePlayback`. */
export function PlayerLayout({ recording, timeline, children }: PlayerLayoutProps): ReactNode {
  const { recordingStore } = useRuntime().services;
  const [playback] = useState(() => createPlayback(recording.durationSec));
  const { data: uri, error } = useQuery({
    queryKey: ["recordingUri", recording.localUri],
    queryFn: () => recordingStore.resolveUri(recording.localUri),
    staleTime: Infinity,
  });
  // A covered screen releases its player, because on iOS a player can break a recording.
  const isFocused = useIsFocused();

  return (
    <PlaybackContext value={playback}>
      <Column gap="none" isFlexible>
        {uri && isFocused ? (
          <ActivePlayer uri={uri} kind={recording.kind} timeline={timeline} />
        ) : (
          <PlayerPanel
            kind={recording.kind}
            timeline={timeline}
            errorMessage={error ? getErrorMessage(error) : undefined}
          />
        )}
        {children}
      </Column>
    </PlaybackContext>
  );
}
