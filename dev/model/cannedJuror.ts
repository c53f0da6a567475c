import type { JurorOutput, MomentOutput } from "@empanel/analysis/jury/outputSchemas";
import { clampValue } from "@empanel/analysis/statistics";
import {
  BUILT_IN_PERSONAS,
  type LeanAlignment,
  LEANS_BY_PARTY_SIDE,
  type MomentEffect,
  type PartySide,
} from "@empanel/shared";

import { CUSTOM_JUROR_VOICE, JUROR_VOICES } from "./jurorVoices";
import { type Fault, FAULTS, type Merit } from "./lineTraits";
import { matchTraits, type ParsedPrompt, readTag } from "./parsePrompt";

const MAX_MOMENTS_PER_EFFECT = 5;

function createMoments(
  prompt: ParsedPrompt,
  traits: (Merit | Fault)[],
  effect: MomentEffect,
  variantOffset: number,
): MomentOutput[] {
  const matches = matchTraits(prompt.subjectLines, traits);
  const stride = Math.ceil(matches.length / MAX_MOMENTS_PER_EFFECT);
  return matches
    .filter((_, index) => (index + variantOffset) % stride === 0)
    .map(({ trait, location }, index) => ({
      ...location,
      comment: trait.comments[(index + variantOffset) % trait.comments.length] ?? "",
      effect,
    }));
}

/** Gives a juror whom no line moved one quote all the same. */
function createFirstImpression(
  { subjectLines }: ParsedPrompt,
  otherMoments: MomentOutput[],
): MomentOutput[] {
  const [firstLine] = subjectLines;
  if (!firstLine || otherMoments.length > 0) return [];
  const comment = "A polite start. I was still waiting for something to hold on to when it ended.";
  return [{ quote: firstLine.quote, timeSec: firstLine.timeSec, comment, effect: "note" }];
}

function inferPartySide({ text, schemaText }: ParsedPrompt): PartySide {
  const isDefense = text.includes("by defense counsel");
  if (schemaText.includes('"plaintiff"')) return isDefense ? "civilDefense" : "plaintiff";
  if (schemaText.includes('"prosecution"')) return isDefense ? "criminalDefense" : "prosecution";
  return "none";
}

function getAlignment(balance: number): LeanAlignment {
  if (balance === 0) return "undecided";
  return balance > 0 ? "supporting" : "opposing";
}

function createTestimony(prompt: ParsedPrompt, balance: number): JurorOutput["testimony"] {
  return {
    understood:
      "She says the alarm never sounded and that she had reported it. I lost track of where she was standing.",
    believed:
      balance > 0
        ? "I believe her about the alarm and about home. The walkway sounded like nerves."
        : "I accept that the alarm was silent. I am not sure of anything she said about the walkway.",
    inconsistencies: createMoments(prompt, [FAULTS.contradiction], "trustDown", 0),
    stuck:
      balance > 0
        ? "Dancing in the kitchen with her daughter."
        : "The long wait before the answer about the pallets.",
    verdictEffect:
      balance > 0
        ? "She moved me a good way toward her side."
        : "She moved me toward splitting the fault.",
    damagesEffect:
      balance > 0
        ? "Higher, because she did not oversell what she lost."
        : "Lower, because I think part of this was her own step.",
    winBack:
      "Give me one account of where she stood, the first time she is asked, and leave out the name-calling.",
  };
}

export function createCannedJurorOutput(prompt: ParsedPrompt): JurorOutput {
  const name = readTag(prompt.text, "juror_profile").match(/^Name: (.*)$/m)?.[1] ?? "";
  const personaId = BUILT_IN_PERSONAS.find((persona) => persona.name === name)?.id ?? "";
  const voice = JUROR_VOICES[personaId] ?? CUSTOM_JUROR_VOICE;

  const gains = createMoments(prompt, voice.merits, "trustUp", name.length);
  const losses = createMoments(prompt, voice.faults, "trustDown", name.length);
  const balance = gains.length - losses.length;
  const decisiveMoment = (balance > 0 ? gains : losses).at(-1);
  if (decisiveMoment && Math.abs(balance) > 1) decisiveMoment.effect = "sway";

  const frameTimeSec = prompt.frameTimesSec[name.length % prompt.frameTimesSec.length];
  const visualMoments: MomentOutput[] =
    frameTimeSec === undefined
      ? []
      : [
          {
            quote: "",
            comment: "Head up and turned toward us here, with the hands still.",
            timeSec: frameTimeSec,
            effect: "note",
          },
        ];

  function computeRating(baseRating: number, fault: Fault): number {
    const penalty = Math.min(2, matchTraits(prompt.subjectLines, [fault]).length);
    return clampValue(Math.round(baseRating + balance / 2 - penalty), 1, 9);
  }

  const alignment = getAlignment(balance);
  return {
    caseSummary: `A dock worker was hit by a forklift whose backup alarm was broken. ${balance > 0 ? "The company had been told and kept using it." : "Her side blames the company, but she may have been standing in the wrong spot."}`,
    openQuestion: voice.openQuestion,
    saw:
      frameTimeSec === undefined
        ? null
        : "Upright and square to us throughout, with very little movement. It looked composed, if a little stiff.",
    heard:
      losses.length > 1
        ? "The pace was easy to follow, but the big points got the same tone as the small ones, so I had to work out which was which."
        : "Even and unhurried, with room after each point for it to land.",
    moments: [
      ...createFirstImpression(prompt, [...gains, ...losses]),
      ...gains,
      ...losses,
      ...visualMoments,
    ],
    testimony: prompt.isTestimony ? createTestimony(prompt, balance) : null,
    categoryRatings: {
      clarity: computeRating(7, FAULTS.jargon),
      persuasion: computeRating(6, FAULTS.evasion),
      credibility: computeRating(6.6, FAULTS.hedge),
      engagement: computeRating(5.8, FAULTS.contradiction),
    },
    lean: LEANS_BY_PARTY_SIDE[inferPartySide(prompt)][alignment],
    leanStrength: clampValue(Math.abs(balance) + 1, 1, 5),
    summary: voice.summaries[alignment],
  };
}
