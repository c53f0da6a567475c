import type { VideoPlayer } from "expo-video";

import type { Playback } from "./playbackContext";

const TIME_UPDATE_INTERVAL_SEC = 0.25;

/** Makes `player` follow seek requests and report its time. Returns the function that disconnects. */
export function connectPlayer(
  player: VideoPlayer,
  { timeSec$, seekRequest$, seekTo }: Playback,
): () => void {
  let isLoaded = player.status === "readyToPlay";

  function applySeekRequest(): void {
    const request = seekRequest$.peek();
    if (!request || !isLoaded) return;
    seekRequest$.set(null);
    player.currentTime = request.timeSec;
    if (request.shouldPlay) player.play();
  }

  const unsubscribeFromRequests = seekRequest$.onChange(applySeekRequest);
  const statusSubscription = player.addListener("statusChange", ({ status }) => {
    isLoaded ||= status === "readyToPlay";
    applySeekRequest();
  });
  const timeSubscription = player.addListener("timeUpdate", ({ currentTime }) => {
    if (player.playing) timeSec$.set(currentTime);
  });
  // Android would otherwise resume playing at the next seek.
  const endSubscription = player.addListener("playToEnd", () => player.pause());
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;

  // A player that replaces a released one continues from the same position.
  if (!seekRequest$.peek() && timeSec$.peek() > 0) seekTo(timeSec$.peek());
  applySeekRequest();

  return () => {
    unsubscribeFromRequests();
    statusSubscription.remove();
    timeSubscription.remove();
    endSubscription.remove();
  };
}
