import type { AnalysisSetup, JurorResult, Priority, Scores, TrialPhase } from "@empanel/shared";

import { analyzeDelivery } from "../../delivery/analyzeDelivery";
import { FILLER_GUIDE } from "../../delivery/guides";
import type { ContentBlock } from "../../model/requestStructuredOutput";
import { wrapInTag } from "../../model/wrapInTag";
import type { Rehearsal } from "../rehearsal";
import { BOUNDARY_RULES, QUOTE_RULE } from "./commonRules";
import { describeRecording } from "./describeRecording";
import { describeSetup, isGeneralTalk } from "./describeSetup";
import { listObjectionGrounds } from "./objectionGrounds";

export interface ConsultantInput {
  rehearsal: Rehearsal;
  jurorResults: JurorResult[];
  scores: Scores;
  earlierPriorities: Priority[];
}

const ROLE = `You are a senior jury consultant. A mock jury has just reacted to a rehearsal, each juror alone. You have the transcript, voice measurements, their questionnaires and the scores computed from their ratings. Write the debrief for the person who rehearsed, addressing them as "you". They have one evening to improve it.

Your value lies in diagnosis. Jurors report symptoms, and several complaints often share one cause: a missing theme, facts in the wrong order, a weakness left for the other side to reveal. Compare each juror's retelling with what the speaker was trying to say, and treat an open question that recurs as a hole in the story. A reaction shared by jurors of opposite outlooks outweighs one that a juror's outlook would predict. Name jurors, and attribute to them only what they wrote. Be as frank as a trusted colleague, and give no advice that would fit any speech. This is a small simulated panel, so it shows where the risks are and predicts no verdict.`;

const REPORT = `The debrief:

strengths: Two to four things to keep, each a sentence or two naming the passage and whom it reached.

priorities: Up to five changes, beginning with the one that would move the most jurors; three is usually right. title is an instruction of at most eight words. quote is the weak line. reason says what it cost and with whom. rewrite is only the words to say instead, ready to speak aloud. It keeps the speaker's facts and manner of speaking and adds no fact; where one is needed, leave a bracketed blank such as [date]. For a problem of delivery, quote the line where it hurt most and mark the rewrite with cues such as [pause].

disagreements: Where jurors took the same thing in opposite ways, who stood where, and what to do about it. Leave it empty if they did not.

scoreExplanations: For each category, one or two sentences on what raised the score and what held it down. 50 is an ordinary competent performance. The scores are final; do not offer others.

summary: Two or three sentences: where the panel stands, the main reason, and the change that matters most.

followUps: One for each numbered entry in earlier_priorities, which you gave after a previous take that these jurors never heard. status is fixed if the underlying problem is gone, in whatever words, and otherwise open. quote is the corresponding line of this take, or empty if the passage was cut. With no earlier priorities, leave the list empty.

${QUOTE_RULE}

The delivery measurements are guides, none of them validated in a courtroom. Raise one only where jurors felt it or it is extreme. Fillers are harmless up to ${FILLER_GUIDE.harmlessPerMinute} a minute and a priority from ${FILLER_GUIDE.priorityPerMinute}. Their count is a lower bound, so never praise a low one.`;

const DIRECT_STANDARD = `On direct, the witness should be the one testifying. Credit short open questions and those that build on the last answer. Flag leading on disputed facts, compound questions and assumed facts. Leading on background is fine.`;

const CROSS_STANDARD = `On cross, leading is correct and is never a fault. Credit short statements of one fact each. Flag open "why" and "how" questions, several facts in one question, and arguing with the witness.`;

function describeQuestioningStandard(trialPhase: TrialPhase): string {
  if (trialPhase === "direct") return DIRECT_STANDARD;
  if (trialPhase === "cross") return CROSS_STANDARD;
  return `Decide from the questions whether this is direct or cross, and say which you assumed. ${DIRECT_STANDARD} ${CROSS_STANDARD}`;
}

function buildExaminationInstructions({ mode, trialPhase }: AnalysisSetup): string {
  if (mode === "presentation") return "examination: null.";
  return `This is witness preparation. The scores, strengths and priorities concern the witness, and your reader is the attorney. You may advise on demeanor and on wording that makes the witness's own meaning clearer. You may not script testimony: a rewrite never adds or removes a fact and never sounds more certain than the witness was. An honest estimate or "I don't recall" is no fault. Where two answers conflict, advise finding out from the witness which is accurate, and do not choose for them.

examination.fixFirstAnswers: Up to four of the witness's answers, the most damaging first. comment says how the answer came across and what to work on.

examination.questioningFeedback: One or two short paragraphs on the attorney alone, from their words and voice: the order and form of the questions, whether they listened and followed up, and their pace and tone. ${describeQuestioningStandard(trialPhase)}

examination.questioningMoments: Three to six of the attorney's questions, with effect trustUp for one that worked and trustDown for one to change. For the latter, give the better question in comment.`;
}

function buildObjectionInstructions(setup: AnalysisSetup): string {
  const scope = isGeneralTalk(setup)
    ? "Leave the list empty unless the recording is plainly addressed to a jury."
    : "An empty list is a normal result.";
  const grounds = listObjectionGrounds(setup).map((ground) => `- ${ground}`);
  return `objectionRisks: The attorney's lines to which opposing counsel might realistically object. ${scope} ground is the objection's short name. explanation says that the line "may draw an objection" and why; practice varies by court, so cite no case or rule. saferWording makes the legitimate point without the risk. The grounds that apply here:
${grounds.join("\n")}`;
}

export function buildConsultantSystemPrompt({ setup, frames }: Rehearsal): string {
  return [
    ROLE,
    REPORT,
    buildObjectionInstructions(setup),
    buildExaminationInstructions(setup),
    frames.length > 0
      ? "You did not see the video. For body language, rely on what the jurors say they saw."
      : "The recording is audio only. Say nothing about appearance, posture, gestures or eye contact.",
    BOUNDARY_RULES,
  ].join("\n\n");
}

function formatQuestionnaire({
  personaSnapshot,
  personaId: _personaId,
  ...answers
}: JurorResult): string {
  return JSON.stringify({
    name: personaSnapshot.name,
    outlook: personaSnapshot.worldview,
    ...answers,
  });
}

export function buildConsultantContent({
  rehearsal,
  jurorResults,
  scores,
  earlierPriorities,
}: ConsultantInput): ContentBlock[] {
  const delivery = analyzeDelivery(rehearsal.recording).map(
    ({ speaker, fillersPerMinute, findings }) => ({
      speaker,
      fillersPerMinute,
      findings: findings.map(({ quote: _quote, ...finding }) => finding),
    }),
  );
  const numberedPriorities = earlierPriorities.map(
    ({ title, reason, weakLine, rewrite }, index) => ({
      priorityNumber: index + 1,
      title,
      reason,
      weakLine,
      rewrite,
    }),
  );
  const sections = [
    describeSetup(rehearsal.setup),
    describeRecording(rehearsal.recording),
    wrapInTag("delivery", JSON.stringify(delivery)),
    wrapInTag("questionnaires", jurorResults.map(formatQuestionnaire).join("\n")),
    wrapInTag("scores", JSON.stringify(scores)),
    wrapInTag("earlier_priorities", JSON.stringify(numberedPriorities)),
    "Write the debrief.",
  ];
  return [{ type: "text", text: sections.join("\n\n") }];
}
