export interface PromptLine {
  timeSec: number;
  speaker: string;
  quote: string;
}

/** The parts of a request from which a canned output is built. */
export interface ParsedPrompt {
  text: string;
  /** The output schema, serialized. */
  schemaText: string;
  frameTimesSec: number[];
  isTestimony: boolean;
  /** The lines of the presenter or the witness. */
  subjectLines: PromptLine[];
  attorneyLines: PromptLine[];
}

export function readTag(promptText: string, tagName: string): string {
  return promptText.match(new RegExp(`<${tagName}>\\n([^<]*)\\n</${tagName}>`))?.[1] ?? "";
}

export function parsePrompt(text: string, schema: unknown): ParsedPrompt {
  const lineMatches = readTag(text, "transcript").matchAll(
    /^\[([\d.]+)\] (\w+)(?: \([^)]*\))?: (.*)$/gm,
  );
  const lines = [...lineMatches].map(([, time, speaker = "", quote = ""]) => ({
    timeSec: Number(time),
    speaker,
    quote,
  }));
  return {
    text,
    schemaText: JSON.stringify(schema),
    frameTimesSec: [...text.matchAll(/^Image at ([\d.]+) seconds/gm)].map((match) =>
      Number(match[1]),
    ),
    isTestimony: lines.some((line) => line.speaker === "witness"),
    subjectLines: lines.filter((line) => line.speaker !== "attorney"),
    attorneyLines: lines.filter((line) => line.speaker === "attorney"),
  };
}

export interface TraitMatch<Trait> {
  trait: Trait;
  location: Pick<PromptLine, "quote" | "timeSec">;
}

/** Pairs each line with the first of `traits` that it matches. */
export function matchTraits<Trait extends { pattern: RegExp }>(
  lines: PromptLine[],
  traits: Trait[],
): TraitMatch<Trait>[] {
  return lines.flatMap(({ quote, timeSec }) => {
    const trait = traits.find(({ pattern }) => pattern.test(quote));
    return trait ? [{ trait, location: { quote, timeSec } }] : [];
  });
}
