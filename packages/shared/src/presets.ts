import type { Preset } from "./persona";

export const PRESETS: Preset[] = [
  {
    id: "head-and-heart",
    name: "Head and Heart",
    description: "Two who want proof, two who want the human story, and one who weighs both.",
    personaIds: ["skeptic", "analyst", "empath", "storyteller", "mediator"],
  },
  {
    id: "prove-it",
    name: "Prove It",
    description: "Jurors who check every claim, figure and rule.",
    personaIds: ["skeptic", "analyst", "numbers", "rule-follower", "dissenter"],
  },
  {
    id: "tough-on-plaintiffs",
    name: "Tough on Plaintiffs",
    description: "Wary of lawsuits and of large awards.",
    personaIds: ["business-owner", "self-reliant", "numbers", "skeptic", "rule-follower"],
  },
  {
    id: "tough-on-companies",
    name: "Tough on Companies",
    description: "Quick to side with a person against an institution.",
    personaIds: ["watchdog", "survivor", "empath", "dissenter", "people-reader"],
  },
  {
    id: "delivery-check",
    name: "Delivery Check",
    description: "Listeners who react to how you say it. Good for a talk.",
    personaIds: ["people-reader", "scroller", "storyteller"],
  },
  {
    id: "full-box",
    name: "Full Box",
    description: "Twelve jurors across the whole range of attitudes.",
    personaIds: [
      "skeptic",
      "empath",
      "analyst",
      "numbers",
      "business-owner",
      "watchdog",
      "rule-follower",
      "dissenter",
      "self-reliant",
      "survivor",
      "scroller",
      "mediator",
    ],
  },
];
