// The canned jurors and consultant react to transcript lines that match these patterns.

export interface Merit {
  pattern: RegExp;
  comments: string[];
  strength: string;
}

export interface Fault {
  pattern: RegExp;
  comments: string[];
  title: string;
  reason: string;
  rewrite: string;
  witnessRewrite?: string;
  objectionGround?: string;
}

export const MERITS = {
  concession: {
    pattern: /it is true that|to be fair/i,
    comments: [
      "Nobody forced that admission. After it, I stopped waiting for the catch.",
      "That did not help their side and they said it anyway, so I believed the rest more.",
    ],
    strength:
      "Volunteering the unhelpful fact bought trust from the jurors who were looking for a catch.",
  },
  figure: {
    pattern: /three times|twelve thousand|eighty five|four seconds|eleven years/i,
    comments: [
      "That is something I can check. I wrote it down.",
      "An exact figure, said plainly. I trust that more than any adjective.",
    ],
    strength: "Exact figures gave the evidence-minded jurors something to write down and check.",
  },
  humanDetail: {
    pattern: /daughter|husband/i,
    comments: [
      "I could see that house. This is where it became a person and stopped being a file.",
      "It was said quietly and left alone, and it got to me.",
    ],
    strength:
      "The pictures of home life were small and specific, and no juror heard them as a play for sympathy.",
  },
  rule: {
    pattern: /\brule\b|manual/i,
    comments: [
      "A simple rule, and it is the company's own. Now I know what to measure them against.",
      "I could repeat that rule in the jury room word for word.",
    ],
    strength: "Using the company's own rule gave the panel a standard that nobody argued with.",
  },
  knowledge: {
    pattern: /supervisor knew|he chose/i,
    comments: [
      "Somebody knew and carried on. That turns an accident into a decision.",
      "That is the fact I want the other side to explain.",
    ],
    strength: "Showing that the supervisor knew turned an accident into a choice.",
  },
} satisfies Record<string, Merit>;

export const FAULTS = {
  hedge: {
    pattern: /I think|I guess/i,
    comments: [
      "That is a lot of maybes for the most important point. If they are not sure, why should I be?",
      "The voice trailed off right where I needed a straight answer.",
    ],
    title: "Say the key fact without hedging",
    reason:
      "The point that matters most arrived wrapped in qualifiers, and jurors took the doubt as yours.",
    rewrite: "The evidence will show that people at Northgate knew about that alarm. [pause]",
    witnessRewrite: "As best I remember, I was going around the pallets.",
  },
  contradiction: {
    pattern: /^actually/i,
    comments: [
      "A moment ago it was inside the lines the whole time. Which is it?",
      "One step over a line I can forgive. Hearing it second bothered me.",
    ],
    title: "Resolve the two walkway answers",
    reason:
      "The answers conflict. Find out from the witness which is accurate, and let that one come first.",
    rewrite: "I need to correct my earlier answer. I did step over the line for a second.",
  },
  evasion: {
    pattern: /not important/i,
    comments: [
      "Telling me it is not important made it the only thing I wanted to know.",
      "So where was she standing? That went by much too fast.",
    ],
    title: "Own the weak fact first",
    reason:
      "Brushing past where she stood left jurors to fill the gap, and they filled it against you.",
    rewrite:
      "The defense will talk about where Elena was standing. She was [location], and you will hear why.",
  },
  goldenRule: {
    pattern: /put yourself/i,
    comments: [
      "I did not like being made to price my own leg. It felt like a sales move.",
      "I was already there, and then I was pushed.",
    ],
    title: "Keep jurors out of her shoes",
    reason: "Jurors felt pushed just as they were arriving by themselves.",
    rewrite: "You will hear what that leg has cost Elena, and you will decide what is fair.",
    objectionGround: "Golden rule",
  },
  roundNumber: {
    pattern: /something like/i,
    comments: [
      "Every other figure was exact, and the biggest one is “something like.” Where does it come from?",
      "That number came from nowhere, so I started bargaining with it.",
    ],
    title: "Show where the number comes from",
    reason: "After exact bills, a round figure with no arithmetic sounded like an opening bid.",
    rewrite:
      "We will ask for five million dollars, and we will show you, line by line, where it comes from.",
  },
  attack: {
    pattern: /greedy/i,
    comments: [
      "Name-calling. Tell me what they did and I will pick the word myself.",
      "That sounded like a grudge, and I stepped back a little.",
    ],
    title: "Let the conduct speak",
    reason: "The insult cost you the fair-minded jurors and gained nothing with the rest.",
    rewrite: "They were told about the alarm, and they kept that forklift running.",
    witnessRewrite: "It felt to me like they did not care about us.",
    objectionGround: "Appeal to prejudice",
  },
  jargon: {
    pattern: /pursuant|proximate|standard of care/i,
    comments: [
      "I do not know what that means, and I missed the next sentence working on it.",
      "That sounded read off a form. My mind wandered.",
    ],
    title: "Trade legal terms for plain words",
    reason: "Jurors stopped listening at each legal term and needed a sentence to come back.",
    rewrite: "This case is about a safety rule, and a company that did not follow it.",
  },
  vouching: {
    pattern: /personally believe/i,
    comments: [
      "Of course the lawyer likes their own expert. I will make up my own mind.",
      "Being told whom to believe makes me look twice.",
    ],
    title: "Let the expert earn belief",
    reason: "Your endorsement made jurors warier of a witness they have not met.",
    rewrite:
      "You will hear from a safety engineer. Listen to his work, and judge it for yourselves.",
    objectionGround: "Vouching",
  },
} satisfies Record<string, Fault>;
