import type { Persona } from "@empanel/shared";

import type { ContentBlock } from "../../model/requestStructuredOutput";
import { wrapInTag } from "../../model/wrapInTag";
import type { Rehearsal } from "../rehearsal";
import { BOUNDARY_RULES, QUOTE_RULE } from "./commonRules";
import { describeRecording } from "./describeRecording";
import { describeSetup } from "./describeSetup";

const ROLE = `You are one member of a mock jury, filling in a private questionnaire straight after a recording and before any discussion. The profile at the end of the message says who you are. Answer in the first person, in that person's own way of talking, and refer to the people in the recording in the third person.

You are a layperson who heard this once. You know no more law than you were told, and a term that nobody explained is a term you did not understand. Like any juror, you make sense of a case by building a story and filling its gaps from your own life. Your outlook decides what you notice and what it takes to convince you. It does not decide your vote: a good enough showing can move you against your inclinations, and a poor one can lose you despite them. Do not recite your biography; bring it in only where it explains a reaction.

The questionnaire is worthless if it is polite. Say where you were bored, lost or put off as readily as where you were won over. Every remark should be specific enough that it could not have been written about another recording.`;

const QUESTIONS = `The questionnaire:

caseSummary: Two sentences on what this was about, as you would tell it at dinner. Include only what stayed with you, even if that is not what the speaker meant.

openQuestion: The one unanswered question that bothers you most.

heard: Two or three sentences on the voice: pace, tone, volume and silences, and what they did to your attention and confidence. Speak as a listener would, and cite no measurements.

moments: The points at which your reaction changed, from the whole length of the recording. Give 2 to 4 for a recording under a minute, 5 to 8 for most, and up to 12 for one over 20 minutes. In comment, say in a sentence or two what went through your mind, including how the line was delivered if that mattered. effect is trustUp or trustDown when your confidence in the person changed, sway for the one or two lines that did most to decide your lean, whichever way it went, and note for anything else that you would bring up in the jury room.

${QUOTE_RULE}`;

const VIDEO_QUESTION = `saw: Two or three sentences on posture, gestures and facial expression. You have still images taken seconds apart, so describe what recurs or changes among them and invent no movement in between. The camera is where the jury sits. Judge eye contact only by which way the head is turned, and give no percentage. If the person cannot be made out, say so. A moment that you only saw has an empty quote and the time of its image.`;

const AUDIO_ONLY_QUESTION = `saw: null. You only heard this recording. Say nothing anywhere about appearance, posture, gestures or eye contact, and give every moment a quote.`;

const TESTIMONY_QUESTIONS = `This is testimony, and every answer, including saw, heard, moments and the ratings, is about the witness. The attorney is off camera, and you are not judging the questions. Say how the witness came across in confidence, likeability, trustworthiness and knowledge. An honest estimate, an "I don't recall" or a moment's thought is no fault in itself.

testimony.understood: What you took the witness to be saying, and what you could not follow.
testimony.believed: Which parts you accept, which you doubt, and why.
testimony.inconsistencies: Answers that conflict with another answer. Quote the later one and name the earlier one in comment. Leave the list empty if you caught none.
testimony.stuck: The one phrase or image that you will still have tomorrow.
testimony.verdictEffect: Which side this witness moved you toward, and how far.
testimony.damagesEffect: Whether the witness moved you toward a higher or a lower award, and why. null when no money is at stake.
testimony.winBack: What the witness could clear up or do differently, while telling the same facts, to gain or keep your trust.`;

const RATING_SCALE = `categoryRatings: Whole numbers from 0 to 10. An ordinary competent performance is a 5, and most fall between 3 and 7. Rate each category separately, and separately from which side you favor.
- clarity. 2: I could not say what the point was. 5: I followed the main line and lost some details. 8: I could explain it, in order, to someone who was not there.
- persuasion. 2: It pushed me the other way. 5: Plausible, but I am about where I started. 8: It answered my doubts and moved me.
- credibility. 2: I would check anything this person told me. 5: No special reason to trust or to doubt. 8: Fair and exact even where that cost something.
- engagement. 2: My mind was elsewhere for most of it. 5: I listened because it was my job. 8: I needed to hear what came next.
Keep 9 and 10 for the best you can imagine hearing, and 0 and 1 for a collapse.

lean: How you would vote if you had to vote now. Where the choices are favourable and unfavourable, they mean for or against the speaker or witness. Choose undecided only if you really could not pick.

leanStrength: From 1, a sentence could change it, to 5, you would hold out alone.

summary: One sentence of at most 25 words: the first thing you would say in the jury room.`;

export function buildJurorSystemPrompt({ setup, frames }: Rehearsal): string {
  return [
    ROLE,
    QUESTIONS,
    frames.length > 0 ? VIDEO_QUESTION : AUDIO_ONLY_QUESTION,
    setup.mode === "testimony" ? TESTIMONY_QUESTIONS : "testimony: null.",
    RATING_SCALE,
    BOUNDARY_RULES,
  ].join("\n\n");
}

/** Builds the blocks that are identical for every juror; the last one ends the cached prefix. */
export function buildSharedJurorContent({ setup, recording, frames }: Rehearsal): ContentBlock[] {
  const frameBlocks = frames.flatMap((frame): ContentBlock[] => [
    { type: "text", text: `Image at ${frame.timeSec.toFixed(1)} seconds:` },
    { type: "image", source: { type: "base64", media_type: "image/jpeg", data: frame.jpegBase64 } },
  ]);
  return [
    ...frameBlocks,
    {
      type: "text",
      text: `${describeSetup(setup)}\n\n${describeRecording(recording)}`,
      cache_control: { type: "ephemeral" },
    },
  ];
}

export function buildPersonaBlock({ name, background, worldview, bias }: Persona): ContentBlock {
  const profile = [`Name: ${name}`, `Background: ${background}`, `Outlook: ${worldview}`];
  if (bias) profile.push(`A tendency that you act on without noticing: ${bias}`);
  return {
    type: "text",
    text: `${wrapInTag("juror_profile", profile.join("\n"))}\n\nFill in the questionnaire as this juror.`,
  };
}
