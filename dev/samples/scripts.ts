import type { Speaker } from "@empanel/shared";

// A fictional case: Elena Ruiz, a dock worker, against Northgate Freight.

export interface ScriptLine {
  speaker: Speaker;
  text: string;
  /** Silence before the line, in place of the default. */
  pauseSec?: number;
  /** A fixed start time. */
  startSec?: number;
}

function createLines(speaker: Speaker, paragraph: string): ScriptLine[] {
  return paragraph.split(/(?<=[.?])\s+/).map((text) => ({ speaker, text }));
}

function createExchange(question: string, answer: string, delaySec = 0.9): ScriptLine[] {
  const answerLines = createLines("witness", answer).map((line, index) =>
    index === 0 ? { ...line, pauseSec: delaySec } : line,
  );
  return [...createLines("attorney", question), ...answerLines];
}

export const FIRST_OPENING_SCRIPT: ScriptLine[] = [
  ...createLines(
    "presenter",
    `Good morning, members of the jury.
    This is a negligence action arising from a breach of the applicable standard of care.
    On March ninth, Elena Ruiz packed her daughter's lunch and drove to work at the loading dock.
    At six forty that morning, a nine thousand pound forklift backed into her.
    She never heard it coming, because its backup alarm did not work.
    Northgate Freight has a rule that a forklift with a dead alarm must be parked until it is fixed.
    Um, I think the evidence will probably show that some people were sort of aware of the problem.
    The maintenance log shows that the alarm was reported three times in nineteen days.
    The supervisor knew, and he kept that forklift on the floor.
    Pursuant to the operative protocol, the aforementioned unit was subject to mandatory lockout.
    These are greedy people who do not care who they hurt.
    Elena has had four operations on her left leg.
    She used to dance in the kitchen with her daughter, and now she watches from a chair.
    The defense may say something about where she was standing, but, uh, that is maybe not important.
    You will hear from a safety engineer, and I personally believe he is the most honest man I know.
    His analysis of the decibel attenuation establishes proximate causation.
    You will also hear from her surgeon, who will explain what the next ten years look like.
    Two of her coworkers will describe what they saw on the dock that morning.
    And you will see the forklift itself, in pictures taken that same afternoon.
    Her medical bills come to two hundred and twelve thousand dollars.
    She has not earned a paycheck in fourteen months.
    We will be asking for something like five million dollars.
    The company's own manual says that safety comes before the schedule.
    Her husband carries her up the stairs to bed every night.`,
  ),
  {
    speaker: "presenter",
    text: "Put yourself in her shoes, and ask what you would want for that leg.",
    startSec: 135.2,
  },
  ...createLines(
    "presenter",
    "At the end of this trial, I will ask you to hold Northgate responsible. Thank you.",
  ),
];

const SECOND_OPENING_SCRIPT = createLines(
  "presenter",
  `A forklift that cannot warn people must be parked.
  That is Northgate Freight's own rule, and this case is about why they broke it.
  The maintenance log shows that the alarm was reported three times in nineteen days.
  The supervisor knew, because he signed every one of those reports.
  The part cost eighty five dollars, and the repair takes twenty minutes.
  But it was the busy season, and he chose to keep that forklift on the floor.
  On March ninth, Elena Ruiz packed her daughter's lunch and drove to work at the loading dock.
  At six forty that morning, a nine thousand pound forklift backed into her.
  She never heard it coming.
  It is true that Elena was a step outside the painted walkway, and she will tell you so herself.
  You will see a photograph of the pallets that were blocking it.
  A safety engineer will show you that a working alarm gives a person four seconds to move.
  The company's own manual says that safety comes before the schedule.
  Elena has had four operations on her left leg.
  She used to dance in the kitchen with her daughter, and now she watches from a chair.
  To be fair, she has good days, and she has never missed a therapy appointment.
  Her medical bills come to two hundred and twelve thousand dollars.
  She has not earned a paycheck in fourteen months.
  Her husband carries her up the stairs to bed every night.
  We will be asking for something like five million dollars.
  Her surgeon will explain what the next ten years look like.
    Two of her coworkers will describe what they saw on the dock that morning.
    The mechanic who ordered the part will tell you where it was when Elena was hit.
    It was on a shelf, still in its box.
    As you listen to each witness, keep a single question in mind.
  Who had the power to park that forklift?
  At the end of this trial, I will ask you to hold Northgate responsible for its choice.
  Thank you.`,
);

const EXAMINATION_SCRIPT = [
  ...createExchange(
    "What is your job at the loading dock?",
    "I check freight, and I have done it for eleven years.",
  ),
  ...createExchange(
    "What did you hear just before the forklift hit you?",
    "I did not hear any alarm at all. The rule is that you stop when it beeps, and it never beeped.",
  ),
  ...createExchange(
    "You were inside the painted walkway, weren't you?",
    "I was inside the lines the whole time.",
  ),
  ...createExchange(
    "Where were the pallets, and did you look behind you?",
    "Um, I guess I was maybe sort of going around them. Actually, I did step over the line for a second.",
    4.2,
  ),
  ...createExchange(
    "Had anyone reported the alarm?",
    "The supervisor knew, because I told him myself. They are greedy people who do not care about us.",
  ),
  ...createExchange(
    "What is different at home now?",
    "I used to dance in the kitchen with my daughter. To be fair, I have good days, but I cannot do that anymore.",
  ),
];

export const SCRIPTS_BY_FILE_NAME: Record<string, ScriptLine[]> = {
  "opening-take-1.m4a": FIRST_OPENING_SCRIPT,
  "opening-take-2.m4a": SECOND_OPENING_SCRIPT,
  "examination.mp4": EXAMINATION_SCRIPT,
};
