/** Escapes `<`, so that user or model text cannot close its tag and pose as an instruction. */
export function wrapInTag(tagName: string, text: string): string {
  return `<${tagName}>\n${text.replaceAll("<", "&lt;")}\n</${tagName}>`;
}
