import { BYTES_PER_SAMPLE } from "@empanel/analysis/audio/pcmAudio";
import { CodedError, DURATION_TOLERANCE_SEC, SAMPLE_RATE_HZ } from "@empanel/shared";
import { execa } from "execa";

const DECODE_TIMEOUT_MS = 5 * 60_000;
const MAX_LOG_LENGTH = 1_000_000;

interface DecodeOptions {
  inputPath: string;
  outputPath: string;
  maxDurationSec: number;
  signal: AbortSignal;
}

export async function assertFfmpegInstalled(): Promise<void> {
  const { failed } = await execa("ffmpeg", ["-version"], { reject: false });
  if (failed) throw new Error("ffmpeg is required and was not found on PATH");
}

/** ffmpeg decodes the start of a truncated file and exits with 0, so only its log shows the loss. */
function isTruncated(ffmpegLog: string): boolean {
  // A WAV file that was written as a stream declares no size, and its last packet is short.
  if (ffmpegLog.includes("Ignoring maximum wav data size")) return false;
  return /partial file|Packet corrupt|filesize and duration do not match/.test(ffmpegLog);
}

/**
 * Writes the first audio track as raw 16-bit mono samples. Container headers can be wrong, so the
 * output size ends decoding, one second past the tolerated duration.
 */
export async function decodeAudio({
  inputPath,
  outputPath,
  maxDurationSec,
  signal,
}: DecodeOptions): Promise<void> {
  const maxOutputBytes =
    (maxDurationSec + DURATION_TOLERANCE_SEC + 1) * SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
  const ffmpegArguments = [
    ["-nostdin", "-loglevel", "warning"],
    // Excludes playlists and other formats that refer to further files or to URLs.
    ["-protocol_whitelist", "file", "-format_whitelist", "mov,mp3,wav"],
    ["-i", `file:${inputPath}`],
    ["-map", "0:a:0", "-ac", "1", "-ar", String(SAMPLE_RATE_HZ)],
    ["-f", "s16le", "-fs", String(maxOutputBytes), `file:${outputPath}`],
  ].flat();
  const result = await execa("ffmpeg", ffmpegArguments, {
    cancelSignal: signal,
    timeout: DECODE_TIMEOUT_MS,
    killSignal: "SIGKILL",
    maxBuffer: MAX_LOG_LENGTH,
    reject: false,
  });
  signal.throwIfAborted();

  // The log is not included in errors, because it can quote the file's metadata.
  if (result.stderr.includes("matches no streams")) {
    throw new CodedError("no_audio_track", "the file has no audio stream");
  }
  if (result.failed) {
    throw new CodedError(
      "unreadable_media",
      `the file is empty, damaged or not mp4, mov, m4a, mp3 or wav (ffmpeg exitCode ${result.exitCode})`,
    );
  }
  if (isTruncated(result.stderr)) {
    throw new CodedError(
      "unreadable_media",
      "the file is truncated: it is shorter than its header declares",
    );
  }
}
