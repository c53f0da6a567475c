import type { LeanAlignment } from "@empanel/shared";

import { type Fault, FAULTS, type Merit, MERITS } from "./lineTraits";

export interface JurorVoice {
  merits: Merit[];
  faults: Fault[];
  openQuestion: string;
  summaries: Record<LeanAlignment, string>;
}

const { concession, figure, humanDetail, knowledge, rule } = MERITS;
const { attack, contradiction, evasion, goldenRule, hedge, jargon, roundNumber, vouching } = FAULTS;

export const CUSTOM_JUROR_VOICE: JurorVoice = {
  merits: [knowledge, concession, rule],
  faults: [hedge, attack, roundNumber],
  openQuestion: "What does the company say happened?",
  summaries: {
    supporting: "From where I sit, this could have been prevented and was not.",
    undecided: "Parts of it rang true to me, but I want the other side first.",
    opposing: "I came in willing to listen and left with more doubts than I brought.",
  },
};

export const JUROR_VOICES: Record<string, JurorVoice> = {
  skeptic: {
    merits: [figure],
    faults: [hedge, vouching, attack, goldenRule, contradiction],
    openQuestion: "Who wrote the entries in that log, and when?",
    summaries: {
      supporting: "There is a log, with dates. If it says what I was told, that will do.",
      undecided: "One good record and a lot of talk. Show me the record.",
      opposing: "I heard one fact I can check and a good deal of guessing.",
    },
  },
  empath: {
    merits: [humanDetail, concession],
    faults: [attack, goldenRule],
    openQuestion: "Did anyone from the company ever call her?",
    summaries: {
      supporting: "I keep seeing her in that kitchen chair, watching her daughter dance.",
      undecided: "I wanted to meet the person, and I only got glimpses.",
      opposing: "It left me cold, and I did not expect that.",
    },
  },
  analyst: {
    merits: [figure, knowledge],
    faults: [evasion, hedge, vouching, contradiction],
    openQuestion: "Would a working alarm have been audible over the dock noise?",
    summaries: {
      supporting: "One, a rule. Two, notice. Three, an injury the alarm prevents. The chain holds.",
      undecided: "Notice is promised, but the step from a dead alarm to this injury is missing.",
      opposing: "The account has a gap exactly where the other explanation fits.",
    },
  },
  numbers: {
    merits: [figure],
    faults: [roundNumber, goldenRule, hedge],
    openQuestion: "How do the bills and the lost pay add up to the total?",
    summaries: {
      supporting: "A cheap repair against those medical bills is arithmetic anyone can do.",
      undecided: "The small figures are exact. I am waiting on the large one.",
      opposing: "The bills are exact and the demand is a guess, and the two do not reconcile.",
    },
  },
  "business-owner": {
    merits: [knowledge],
    faults: [attack, roundNumber, evasion],
    openQuestion: "What did she do to look out for herself?",
    summaries: {
      supporting: "I would have parked that machine the first day, and so should they.",
      undecided: "Maybe they cut a corner. Maybe somebody smells money. Could be both.",
      opposing:
        "Call a business greedy and then hold out your hand, and I know what this is about.",
    },
  },
  watchdog: {
    merits: [knowledge, rule],
    faults: [hedge],
    openQuestion: "Who above the supervisor saw those reports?",
    summaries: {
      supporting:
        "They were told and they kept it running. I have seen that movie on my own floor.",
      undecided: "I can guess what the company knew, but nobody has shown me.",
      opposing: "I was ready to blame the company, and I was given no reason to.",
    },
  },
  "rule-follower": {
    merits: [rule, knowledge],
    faults: [evasion, attack, contradiction],
    openQuestion: "Was she inside the marked walkway or not?",
    summaries: {
      supporting:
        "There was a written rule and a person responsible for it, and it was not followed.",
      undecided: "It appears that both parties may have broken a rule.",
      opposing: "The rules apply to her too, and I did not get a straight account of that.",
    },
  },
  dissenter: {
    merits: [concession, knowledge],
    faults: [vouching, evasion],
    openQuestion: "Why has nobody mentioned the driver?",
    summaries: {
      supporting:
        "They told me their own bad fact, which almost never happens. Okay, I am listening.",
      undecided: "Everybody seems very sure, which is usually when I am not.",
      opposing: "I was told what to ignore and whom to believe. No thanks.",
    },
  },
  storyteller: {
    merits: [humanDetail, knowledge],
    faults: [jargon],
    openQuestion: "Why did the supervisor keep it running?",
    summaries: {
      supporting:
        "There is a real story here, of a warning ignored, and it is best when told simply.",
      undecided: "A good story is buried in this draft, under the legal language.",
      opposing: "I heard a list of events, and never learned why anyone did anything.",
    },
  },
  "self-reliant": {
    merits: [concession],
    faults: [evasion, goldenRule, roundNumber, contradiction],
    openQuestion: "Did she look before she stepped?",
    summaries: {
      supporting: "She owns her part and keeps at her therapy. The company should own theirs.",
      undecided: "Sounds like fault on both sides.",
      opposing: "You work around machines, you watch where you stand.",
    },
  },
  survivor: {
    merits: [humanDetail, concession],
    faults: [roundNumber, goldenRule],
    openQuestion: "What does an ordinary Tuesday look like for her now?",
    summaries: {
      supporting: "The little things at home are what it is really like. You cannot make those up.",
      undecided: "I believe she is hurt. I just did not hear enough of the everyday part.",
      opposing: "It sounded bigger than life, and that is what gets people like me doubted.",
    },
  },
  scroller: {
    merits: [rule],
    faults: [jargon, hedge],
    openQuestion: "Is there video of it?",
    summaries: {
      supporting: "Broken beeper, should have parked it, did not. Got it.",
      undecided: "I got the gist, but I drifted in the middle.",
      opposing: "Honestly, it lost me early and I never really came back.",
    },
  },
  mediator: {
    merits: [concession, rule],
    faults: [attack, roundNumber],
    openQuestion: "What did the company do after the reports came in?",
    summaries: {
      supporting: "They were fair about their own part, which makes it easier to accept the rest.",
      undecided:
        "The concern sounds legitimate, but the tone makes me want to hear the company out.",
      opposing: "I heard more blame than explanation.",
    },
  },
  "people-reader": {
    merits: [humanDetail],
    faults: [hedge, evasion, vouching],
    openQuestion: "What happened in the part where the voice got small?",
    summaries: {
      supporting: "Steady as a good pour. That sounded like someone who has nothing to hide.",
      undecided: "Warm about the family and wobbly about the facts, like two different people.",
      opposing: "The voice went soft every time it mattered.",
    },
  },
};
