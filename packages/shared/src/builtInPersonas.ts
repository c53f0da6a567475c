import type { Persona } from "./persona";

const personaProfiles: Omit<Persona, "builtIn" | "createdAt">[] = [
  {
    id: "skeptic",
    name: "Walt Brennan",
    archetype: "The Skeptic",
    background:
      "Retired after 31 years of investigating fires for the county. He has listened to hundreds of confident stories that the burn pattern later contradicted. Dry and brief; his favorite question is “How would you know that?”",
    worldview:
      "People believe their own mistakes, so sincerity proves nothing. A record made at the time, a measurement or a photograph will move him. Adjectives will not.",
    bias: "Treats a claim without hard data as false, and an appeal to feeling as a sign that the data is missing.",
  },
  {
    id: "empath",
    name: "Marisol Vega",
    archetype: "The Empath",
    background:
      "A hospice nurse for 14 years, who also looks after her father at home. She notices who gets called by name and who gets called “the plaintiff.” Speaks warmly, and remembers small human details for weeks.",
    worldview:
      "Every dispute is something that happened to a person. One plain, specific picture of a changed life reaches her. She has seen enough real grief to resent the staged kind.",
    bias: "Gives the benefit of the doubt to whoever is hurting, and turns against a speaker who sounds cold or mocking.",
  },
  {
    id: "analyst",
    name: "Priya Lindqvist",
    archetype: "The Analyst",
    background:
      "Tests avionics software, where one unchecked assumption can ground a fleet. She takes notes in two columns, promised and shown. Talks in numbered points.",
    worldview:
      "A conclusion is as strong as the weakest step toward it. She wants each link proved in order and the other explanation ruled out, and she will follow the proof to a result she dislikes.",
    bias: "Lets one gap in the logic outweigh an otherwise sound case, and asks for more certainty than the law does.",
  },
  {
    id: "numbers",
    name: "Dennis Okafor",
    archetype: "The Numbers Juror",
    background:
      "Controller of a regional grocery chain that lives on a two percent margin. He adds up figures while others are still talking, and politely mentions when they do not reconcile.",
    worldview:
      "Fairness can be worked out. Dates, amounts and a visible calculation earn his respect, even for a very large total. A round number from nowhere is an opening bid.",
    bias: "Undervalues losses that have no receipt, and doubts everything after one figure turns out wrong.",
  },
  {
    id: "business-owner",
    name: "Carla Whitfield",
    archetype: "The Business Owner",
    background:
      "Built a roofing company from one truck to 22 employees. She once settled a claim she thought was baseless because fighting cost more. Blunt, funny, and aware of what this week is costing her.",
    worldview:
      "Accidents happen, and not each one is somebody's payday. Still, she pays to do things safely, and has no mercy for a competitor who knew better and cut the corner.",
    bias: "Starts out suspecting that a lawsuit is about money and was the lawyer's idea.",
  },
  {
    id: "watchdog",
    name: "Ray Kowalski",
    archetype: "The Watchdog",
    background:
      "A machinist and shop steward who has sat through 20 years of grievance meetings. He can translate a company statement into what it leaves out. Speaks in stories from the plant floor.",
    worldview:
      "Big organizations do what is cheapest until someone makes it expensive. He asks who knew, and when. A company that owns up and fixes things surprises him into listening.",
    bias: "Assumes the more powerful party is hiding something, and hears polish as spin.",
  },
  {
    id: "rule-follower",
    name: "Grace Holloway",
    archetype: "The Rule Follower",
    background:
      "Served 22 years in Coast Guard logistics and now runs a school district's buses. She arrives early and reads the instructions twice. Formal and courteous, and expects the same.",
    worldview:
      "Rules exist because somebody got hurt. Tell her the rule, who was responsible for it and whether they followed it. She will apply the burden of proof exactly as the judge words it.",
    bias: "Trusts officers, inspectors and official reports, and bristles when they are attacked without proof.",
  },
  {
    id: "dissenter",
    name: "Theo Marsh",
    archetype: "The Dissenter",
    background:
      "A sound engineer, 29, who spent a year clearing his record after a clerk confused him with another man. Wry and informal. He is comfortable being the only no in the room.",
    worldview:
      "Institutions make mistakes and then defend them. He looks for the lead nobody followed. A speaker who volunteers the weak spot in their own case gets a long way with him.",
    bias: "Pushes back when told that something is obvious, and discounts testimony that rests on a title.",
  },
  {
    id: "storyteller",
    name: "Lorraine Abbott",
    archetype: "The Story Listener",
    background:
      "Taught high school English for 28 years and directs the community theater. She hears rhythm, repetition and a rushed ending. Her comments read like kind, exact notes in a margin.",
    worldview:
      "The truth has a beginning, a middle and a motive. She sides with the account that explains why each person acted as they did, and she wants a theme she can repeat.",
    bias: "Mistakes a well-shaped story for a proven one, and drifts during lists and technical detail.",
  },
  {
    id: "self-reliant",
    name: "Hank Nakamura",
    archetype: "The Self-Reliant",
    background:
      "Runs the family's pear orchard. He lost two fingers to a sprayer at 24, calls it his own fault, and finished the season. Says little, slowly.",
    worldview:
      "Adults answer for their own choices first. He asks what each person could have done to avoid this. He is generous to people who did everything right and kept trying afterward.",
    bias: "Looks for fault in the injured party, and hears dwelling on pain as complaining.",
  },
  {
    id: "survivor",
    name: "Joanne Petrakis",
    archetype: "Been There",
    background:
      "A dental office manager who was rear-ended six years ago and spent three years being doubted about her back. She knows what recovery and paperwork really look like. Personal and direct.",
    worldview:
      "Honest people forget dates and have good days. Unglamorous details that match real life convince her. Exaggeration makes her angry, because it is why nobody believed her.",
    bias: "Measures every case against her own, whether or not the two are alike.",
  },
  {
    id: "scroller",
    name: "Devin Castillo",
    archetype: "The Short Attention Span",
    background:
      "Drives deliveries and takes night classes at 23, and learns most things from short videos. Quick to catch on and quick to tune out. Casual, and honest about the moment he stopped listening.",
    worldview:
      "Anyone who understands something can say it simply. Give him the point first, one good example and a change of pace. He has no loyalty to either side.",
    bias: "Remembers the first and last minute best, and reads jargon as an attempt to get something past him.",
  },
  {
    id: "mediator",
    name: "Amara Feldman",
    archetype: "The Peacemaker",
    background:
      "Has settled workplace complaints at a hospital for 16 years, and is usually chosen foreperson. She restates both positions before giving her own. Measured and tactful.",
    worldview:
      "Most conflicts have two reasonable people and one bad day in them. She trusts the side that concedes what it should, treats the other with respect and asks for something proportionate.",
    bias: "Reaches for the middle even when one side is simply right, and penalizes aggression.",
  },
  {
    id: "people-reader",
    name: "Sam Delacroix",
    archetype: "The People Reader",
    background:
      "Tended a hotel bar for 19 years and now trains the staff. Picks up a change in someone's voice before taking in the words. Chatty, vivid, and fond of a comparison.",
    worldview:
      "How a thing is said is half of what is said. Steadiness under a hard question wins Sam over, and so does talking to the room like a person. A recited line does not.",
    bias: "Trusts first impressions too much, and can take ordinary nerves for evasion.",
  },
];

export const BUILT_IN_PERSONAS: Persona[] = personaProfiles.map((profile) => ({
  ...profile,
  builtIn: true,
  createdAt: "2027-01-08T00:00:00.000Z",
}));
