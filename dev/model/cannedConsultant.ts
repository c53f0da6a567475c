import type { ConsultantOutput } from "@empanel/analysis/jury/outputSchemas";
import type { MomentEffect } from "@empanel/shared";

import { type Fault, FAULTS, MERITS } from "./lineTraits";
import {
  matchTraits,
  type ParsedPrompt,
  type PromptLine,
  readTag,
  type TraitMatch,
} from "./parsePrompt";

const MAX_PRIORITY_COUNT = 4;
const MAX_STRENGTH_COUNT = 3;
const LEADING_QUESTION = {
  pattern: /n't you\?/,
  effect: "trustDown",
  comment: "This leads on the most disputed fact. Ask: “Where were you standing?”",
} as const;

const QUESTION_TRAITS: { pattern: RegExp; effect: MomentEffect; comment: string }[] = [
  LEADING_QUESTION,
  {
    pattern: /, and did/,
    effect: "trustDown",
    comment: "Two questions in one, and she stalled. Ask: “Where were the pallets?” Then stop.",
  },
  {
    pattern: /^What (did|is different)/,
    effect: "trustUp",
    comment: "Short and open, so the answer was hers.",
  },
];

/** Matches any line, so that every report has a priority. */
const DEFAULT_FAULT: Fault = {
  pattern: /./,
  comments: [],
  title: "Open with your theme",
  reason: "Attention is highest in the first sentence, and this one spends it on a formality.",
  rewrite: "A forklift that cannot warn people must be parked. [pause]",
};

function findFirstMatches<Trait extends { pattern: RegExp }>(
  lines: PromptLine[],
  traits: Trait[],
): TraitMatch<Trait>[] {
  return traits.flatMap((trait) => matchTraits(lines, [trait]).slice(0, 1));
}

function createFollowUps(
  prompt: ParsedPrompt,
  faults: TraitMatch<Fault>[],
): ConsultantOutput["followUps"] {
  const earlierPriorities: { priorityNumber: number; title: string }[] = JSON.parse(
    readTag(prompt.text, "earlier_priorities"),
  );
  const replacements = findFirstMatches(prompt.subjectLines, [MERITS.knowledge, MERITS.concession]);
  return earlierPriorities.map(({ priorityNumber, title }, index) => {
    const remainingFault = faults.find(({ trait }) => trait.title === title);
    if (remainingFault) {
      return {
        priorityNumber,
        ...remainingFault.location,
        comment: "The line is unchanged, and it drew the same reaction.",
        status: "open",
      };
    }
    const location = replacements[index]?.location;
    const comment = location
      ? "You now say it outright, and the jurors took it as fact."
      : "The line is gone, and nobody missed it.";
    return { priorityNumber, quote: "", timeSec: 0, ...location, comment, status: "fixed" };
  });
}

function createObjectionRisks(
  prompt: ParsedPrompt,
  faults: TraitMatch<Fault>[],
): ConsultantOutput["objectionRisks"] {
  if (prompt.isTestimony) {
    return matchTraits(prompt.attorneyLines, [LEADING_QUESTION]).map(({ location }) => ({
      ...location,
      ground: "Leading",
      explanation:
        "On direct, this may draw an objection because it supplies the answer on a disputed fact.",
      saferWording: "Where were you standing?",
    }));
  }
  const explanation =
    "This may draw an objection, because it asks the jury to decide on something other than the evidence.";
  return faults.flatMap(({ trait, location }) =>
    trait.objectionGround
      ? [{ ...location, ground: trait.objectionGround, explanation, saferWording: trait.rewrite }]
      : [],
  );
}

function createExamination(
  prompt: ParsedPrompt,
  faults: TraitMatch<Fault>[],
): ConsultantOutput["examination"] {
  return {
    fixFirstAnswers: faults
      .slice(0, MAX_PRIORITY_COUNT)
      .map(({ trait, location }) => ({ ...location, comment: trait.reason, effect: "trustDown" })),
    questioningFeedback:
      "Your short, open questions produced her best answers, and your even pace gave her room. The trouble came where you took over: you supplied the walkway answer, then asked two things at once, and moved on without letting her explain the correction.",
    questioningMoments: matchTraits(prompt.attorneyLines, QUESTION_TRAITS).map(
      ({ trait, location }) => ({ ...location, comment: trait.comment, effect: trait.effect }),
    ),
  };
}

export function createCannedConsultantOutput(prompt: ParsedPrompt): ConsultantOutput {
  const { subjectLines, isTestimony } = prompt;
  const matchedFaults = findFirstMatches<Fault>(subjectLines, Object.values(FAULTS));
  const faults =
    matchedFaults.length > 0 ? matchedFaults : findFirstMatches(subjectLines, [DEFAULT_FAULT]);
  const isStrongTake = faults.length <= 2;

  const jurors: { name: string; lean: string }[] = readTag(prompt.text, "questionnaires")
    .split("\n")
    .map((line) => JSON.parse(line));
  const dissentingJuror = jurors.find((juror) => juror.lean !== jurors[0]?.lean);

  return {
    strengths: findFirstMatches(subjectLines, Object.values(MERITS))
      .slice(0, MAX_STRENGTH_COUNT)
      .map(({ trait }) => trait.strength),
    priorities: faults.slice(0, MAX_PRIORITY_COUNT).map(({ trait, location }) => ({
      ...location,
      title: trait.title,
      reason: trait.reason,
      rewrite: (isTestimony && trait.witnessRewrite) || trait.rewrite,
    })),
    disagreements: dissentingJuror
      ? [
          `${jurors[0]?.name} and ${dissentingJuror.name} split over how much is proved. Put the record first and the home life second, and you can keep both.`,
        ]
      : [],
    objectionRisks: createObjectionRisks(prompt, faults),
    followUps: createFollowUps(prompt, faults),
    examination: isTestimony ? createExamination(prompt, faults) : null,
    scoreExplanations: {
      clarity: isStrongTake
        ? "Every juror retold the same story in the same order."
        : "Everyone got the broken alarm. Where she stood was lost on most of them.",
      persuasion: isStrongTake
        ? "The ignored reports moved even the wary jurors."
        : "The ignored reports moved people, and the unanswered walkway question moved them back.",
      credibility: isStrongTake
        ? "Conceding the weak fact made the strong ones believable."
        : "Exact details earned trust that the hedging and the insult then spent.",
      engagement:
        "Attention peaked at the scenes from home and sagged where the tone stayed level.",
    },
    summary: isStrongTake
      ? "The panel can repeat your theme and mostly accepts it. What remains is detail work, beginning with the priority below."
      : "The panel believes the alarm was broken but is split on whose fault the injury was. The strongest facts came out tentatively and the weakest was left unexplained. Fix that first.",
  };
}
