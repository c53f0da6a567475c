import { type Observable, observable } from "@legendapp/state";
import { createContext, use } from "react";

export interface SeekRequest {
  timeSec: number;
  shouldPlay: boolean;
}

export interface Playback {
  durationSec: number;
  /** An observable, so that playback re-renders only the components that show the time. */
  timeSec$: Observable<number>;
  /** The player applies the request once its source has loaded, and then clears it. */
  seekRequest$: Observable<SeekRequest | null>;
  seekTo: (timeSec: number) => void;
  playFrom: (timeSec: number) => void;
}

export const PlaybackContext = createContext<Playback | null>(null);

export function createPlayback(durationSec: number): Playback {
  const timeSec$ = observable(0);
  const seekRequest$ = observable<SeekRequest | null>(null);

  function requestSeek(request: SeekRequest): void {
    timeSec$.set(request.timeSec);
    seekRequest$.set(request);
  }
  return {
    durationSec,
    timeSec$,
    seekRequest$,
    seekTo: (timeSec) => requestSeek({ timeSec, shouldPlay: false }),
    playFrom: (timeSec) => requestSeek({ timeSec, shouldPlay: true }),
  };
}

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error("usePlayback was called outside PlayerLayout");
  return playback;
}
