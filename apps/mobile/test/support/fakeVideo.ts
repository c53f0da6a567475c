// Replaces expo-video, which throws on import outside an app.
import { EventEmitter } from "expo";
import { useEffect, useState } from "react";

export { View as VideoView } from "react-native";

/** The players of the mounted components. */
export const activePlayers = new Set();

class FakePlayer extends EventEmitter {
  status = "loading";
  playing = false;
  currentTime = 0;

  finishLoading() {
    this.status = "readyToPlay";
    this.emit("statusChange", { status: this.status });
  }

  play() {
    this.playing = true;
    this.emit("playingChange", { isPlaying: true });
  }
}

export function useVideoPlayer() {
  const [player] = useState(() => new FakePlayer());
  useEffect(() => {
    activePlayers.add(player);
    player.finishLoading();
    return () => void activePlayers.delete(player);
  }, [player]);
  return player;
}
