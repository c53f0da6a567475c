import { z } from "zod";

// These bounds are several times what 45 minutes of speech produce.
const MAX_SEGMENT_COUNT = 6000;
const MAX_PAUSE_COUNT = 12_000;
const MAX_SEGMENT_WORD_COUNT = 200;
const MAX_WORD_LENGTH = 100;
const MAX_SEGMENT_TEXT_LENGTH = 2000;

export const timeRangeSchema = z.object({
  startSec: z.number().nonnegative(),
  endSec: z.number().nonnegative(),
});
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const timedWordSchema = timeRangeSchema.extend({ text: z.string().max(MAX_WORD_LENGTH) });
export type TimedWord = z.infer<typeof timedWordSchema>;

/** A presentation has only a `presenter`; testimony has an `attorney` and a `witness`. */
export const speakerSchema = z.enum(["presenter", "attorney", "witness"]);
export type Speaker = z.infer<typeof speakerSchema>;

export const transcriptSegmentSchema = timeRangeSchema.extend({
  speaker: speakerSchema,
  text: z.string().max(MAX_SEGMENT_TEXT_LENGTH),
  words: z.array(timedWordSchema).max(MAX_SEGMENT_WORD_COUNT),
});
export type TranscriptSegment = z.infer<typeof transcriptSegmentSchema>;

export const transcriptSchema = z.object({
  segments: z.array(transcriptSegmentSchema).max(MAX_SEGMENT_COUNT),
});
export type Transcript = z.infer<typeof transcriptSchema>;

/** The pitch values are null for a range without voiced frames. */
export const voiceSummarySchema = z.object({
  wordsPerMinute: z.number().nonnegative(),
  medianPitchHz: z.number().nullable(),
  pitchDeviationSemitones: z.number().nullable(),
  /** Relative to full scale, so comparable only within one recording. */
  loudnessDb: z.number(),
});
export type VoiceSummary = z.infer<typeof voiceSummarySchema>;

export const voiceMetricsSchema = voiceSummarySchema.extend({
  pauses: z.array(timeRangeSchema).max(MAX_PAUSE_COUNT),
  /** Parallel to `Transcript.segments`. */
  segments: z.array(voiceSummarySchema).max(MAX_SEGMENT_COUNT),
  speakers: z
    .array(voiceSummarySchema.extend({ speaker: speakerSchema }))
    .max(speakerSchema.options.length),
});
export type VoiceMetrics = z.infer<typeof voiceMetricsSchema>;

/** The words and the voice of a recording: the output of `prepareRecording`. */
export const preparedRecordingSchema = z.object({
  durationSec: z.number().positive(),
  transcript: transcriptSchema,
  voiceMetrics: voiceMetricsSchema,
});
export type PreparedRecording = z.infer<typeof preparedRecordingSchema>;
