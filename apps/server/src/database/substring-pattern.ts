/** Returns a LIKE pattern that matches `text` literally, at any position. */
export function createSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
