import fc from "fast-check";
import { expect, it } from "vitest";

import { splitAudioIntoClips } from "./splitAudioIntoClips";

const tracks = fc
  .tuple(
    fc.double({ min: 0.1, max: 200, noNaN: true }),
    fc.integer({ min: 1, max: 500 }),
    fc.nat(200),
  )
  .map(([offsetSec, period, wholeSec]) => {
    const durationSec = wholeSec + offsetSec;
    return {
      durationSec,
      loudnessDb: new Float32Array(Math.floor(durationSec * 50)).map((_, index) =>
        Math.sin(index / period),
      ),
    };
  });

it("cuts at the quietest point", () => {
  const loudnessDb = new Float32Array(40 * 50).fill(-20).fill(-60, 992, 1008);

  expect(splitAudioIntoClips({ durationSec: 40, loudnessDb })).toEqual([
    { startSec: 0, endSec: 20 },
    { startSec: 20, endSec: 40 },
  ]);
});

it("tiles the whole recording", () => {
  fc.assert(
    fc.property(tracks, (track) => {
      const clips = splitAudioIntoClips(track);
      expect([...clips.map((clip) => clip.startSec), track.durationSec]).toEqual([
        0,
        ...clips.map((clip) => clip.endSec),
      ]);
    }),
  );
});

it("keeps every clip within 30 seconds", () => {
  fc.assert(
    fc.property(tracks, (track) => {
      expect(
        Math.max(...splitAudioIntoClips(track).map((clip) => clip.endSec - clip.startSec)),
      ).toBeLessThanOrEqual(30);
    }),
  );
});
