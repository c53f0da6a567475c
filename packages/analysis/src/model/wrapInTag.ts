/**
 * Replaces `<`, so that user or model text cannot close its tag and pose as an instruction. The
 * replacement is punctuation, not an entity, so that a quote containing it still matches.
 */
export function wrapInTag(tagName: string, text: string): string {
  return `<${tagName}>\n${text.replaceAll("<", "‹")}\n</${tagName}>`;
}
