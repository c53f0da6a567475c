import { CodedError } from "@empanel/shared";
import { createVideoPlayer, type SourceLoadEventPayload, type VideoPlayer } from "expo-video";

const LOAD_TIMEOUT_MS = 20_000;

function loadSource(player: VideoPlayer, uri: string): Promise<SourceLoadEventPayload> {
  let loadedSource: SourceLoadEventPayload | undefined;
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<SourceLoadEventPayload>((resolve, reject) => {
    function rejectAsUnreadable(cause: unknown): void {
      reject(new CodedError("unreadable_media", `the player failed to load uri ${uri}`, { cause }));
    }
    timer = setTimeout(
      () =>
        reject(new CodedError("import_failed", `no sourceLoad event within ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    // iOS also emits `sourceLoad` for a source that failed or was cleared.
    function resolveIfPlayable(source: SourceLoadEventPayload): void {
      if (Number.isFinite(source.duration) && source.duration > 0 && player.status !== "error")
        resolve(source);
    }
    player.addListener("sourceLoad", (source) => {
      loadedSource = source;
      resolveIfPlayable(source);
    });
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "error") rejectAsUnreadable(error);
      // Android can learn the duration after its only `sourceLoad` event.
      else if (loadedSource) resolveIfPlayable({ ...loadedSource, duration: player.duration });
    });
    player.replaceAsync(uri).catch(rejectAsUnreadable);
  }).finally(() => clearTimeout(timer));
}

/** Runs `readSource` once `uri` is attached to a player, and then releases the player. */
export async function withLoadedPlayer<Result>(
  uri: string,
  readSource: (source: SourceLoadEventPayload, player: VideoPlayer) => Result | Promise<Result>,
): Promise<Result> {
  const player = createVideoPlayer(null);
  try {
    return await readSource(await loadSource(player, uri), player);
  } finally {
    player.release();
  }
}
