import type { Fact } from "../FactList";

/** The statement that the user agrees to before the first analysis. */
export const CONSENT_FACTS: Fact[] = [
  {
    icon: "phone-portrait-outline",
    label: "What leaves your phone",
    detail:
      "The sound or its transcript, still frames from a video, your notes, the juror profiles, and earlier feedback when a rehearsal builds on it. The video file never leaves.",
  },
  {
    icon: "trash-outline",
    label: "Empanel’s server deletes it",
    detail:
      "It’s used for that one analysis and isn’t stored. With your own API key, it doesn’t pass through Empanel at all.",
  },
  {
    icon: "cloud-outline",
    label: "Anthropic runs the jurors",
    detail:
      "Anthropic receives the text and frames, keeps them for up to 30 days (longer if flagged for misuse), and doesn’t train on them.",
  },
  {
    icon: "briefcase-outline",
    label: "Privilege is your call",
    detail:
      "Empanel can’t promise that privilege or work-product protection applies. Check your duties to your client.",
  },
];

export const STORAGE_FACTS: Fact[] = [
  {
    icon: "lock-closed-outline",
    label: "Your Library is only on this phone",
    detail:
      "Recordings and results are left out of phone backups, so a lost phone means a lost Library. Export anything you need to keep.",
  },
  {
    icon: "person-outline",
    label: "Your account holds only counters",
    detail:
      "Empanel keeps your email address or Apple identifier, your plan, and how many analyses you’ve used. If you delete your account, all that remains is a scrambled marker that the free analysis was used.",
  },
  {
    icon: "key-outline",
    label: "Your API key goes only to Anthropic",
    detail:
      "It’s kept in the phone’s secure storage. With it, the phone’s own offline speech recognition writes the transcript.",
  },
];
