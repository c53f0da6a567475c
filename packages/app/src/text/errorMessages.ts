import {
  type ErrorCode,
  formatTimestamp,
  getErrorCode,
  RecordingTooLongError,
} from "@empanel/shared";

import { StoreUnavailableError } from "../services/billing";

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  unsupported_file_type:
    "Empanel can’t use that type of file. Choose an MP4, MOV, M4A, MP3 or WAV.",
  empty_file:
    "That file came through empty. If it’s stored in the cloud, download it and choose it again.",
  unreadable_media:
    "That file is damaged or incomplete, so it can’t be played. Export or download it again.",
  no_audio_track: "That video has no sound. The jury needs to hear the recording.",
  recording_too_long: "This recording is longer than your plan allows.",
  no_speech: "No speech could be heard in this recording. Check the microphone and record again.",
  import_failed:
    "That file couldn’t be opened. If it’s stored in the cloud, download it and try again.",
  recording_failed:
    "The recording stopped before anything was saved. Close other apps that use the camera or microphone, then try again.",
  take_not_saved:
    "This take couldn’t be saved just now. If any of it is playable, it will be in your Library the next time you start Empanel.",
  recording_missing: "The recording is no longer on this phone.",
  storage_full: "There isn’t enough free storage on this phone. Free some space and try again.",
  payload_too_large: "This recording is too large to send. Try a shorter one.",

  network_unreachable: "Empanel can’t be reached. Check your connection and try again.",
  request_timeout: "Empanel is taking too long to answer.",
  server_busy: "Empanel is busy right now.",
  rate_limited: "There have been too many attempts. Wait a while and try again.",
  daily_limit_reached: "Today’s limit on submissions has been reached. Try again tomorrow.",
  analysis_unavailable: "The jury isn’t available right now. Try again in a few minutes.",
  job_timeout: "The analysis took too long and was stopped.",
  invalid_request: "Empanel couldn’t accept that request. Update the app and try again.",
  not_found: "That’s no longer available.",
  internal_error: "Something went wrong. Please try again.",

  unauthorized: "Please sign in to continue.",
  invalid_code: "That code isn’t right, or it has expired. Check it or send a new one.",
  invalid_apple_token: "Apple couldn’t confirm your sign-in. Try again, or use email.",
  mail_unavailable: "We couldn’t send the email. Check the address and try again.",

  subscription_required: "You’ve used your free analysis.",
  subscription_lapsed: "Your subscription has ended. Your Library is still here to read.",
  quota_exhausted: "You’ve used all of this month’s analyses.",
  store_unavailable: "The store can’t be reached. Your plan hasn’t changed.",
  purchase_failed: "The purchase didn’t go through. Your plan hasn’t changed.",

  invalid_model_output:
    "The jury’s feedback came back unusable twice. Trying again usually fixes it.",
  model_refused:
    "The AI declined to review this material. Check the case notes and any custom jurors, then try again.",
  model_auth_failed:
    "Anthropic didn’t accept your API key. It may be mistyped, expired or revoked.",
  model_no_credit: "Your Anthropic account is out of credit. Add credit in the Anthropic Console.",
  model_spend_limit:
    "Your Anthropic account has reached its spending limit. Raise it in the Anthropic Console.",
  model_rate_limited:
    "Your Anthropic account has hit its rate limit. It usually clears within a minute.",
  model_not_found: "The AI model Empanel uses isn’t available to your Anthropic account.",
  model_overloaded: "Anthropic is overloaded right now.",
  model_unreachable: "Anthropic can’t be reached. Check your connection.",
  model_stream_broken: "The connection to Anthropic keeps dropping.",
  model_request_rejected: "Anthropic rejected the request. Update the app and try again.",

  microphone_denied:
    "Transcribing on this phone needs microphone access. Allow it in your phone’s Settings.",
  speech_unsupported:
    "This phone can’t transcribe English offline. That takes an iPhone set to English, or Android 13 or later. An Empanel plan works on any phone.",
  speech_language_missing:
    "This phone needs its offline English speech pack to transcribe. Install it, or use an Empanel plan.",
  speech_dictation_disabled:
    "Turn on Dictation in Settings › General › Keyboard so this phone can transcribe, or use an Empanel plan.",
  transcription_failed:
    "This phone’s speech recognition stopped. Retry to pick up where it left off.",
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof RecordingTooLongError) {
    return `This recording is ${formatTimestamp(error.durationSec)} long. Your plan allows up to ${error.maxDurationSec / 60} minutes.`;
  }
  if (error instanceof StoreUnavailableError) {
    return `The store isn’t available in this app. To subscribe, write to ${error.contactEmail}. Your plan hasn’t changed.`;
  }
  return ERROR_MESSAGES[getErrorCode(error)];
}
