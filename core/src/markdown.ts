/** Keeps a name as plain words on one line of Markdown. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(/\s+/g, gap => (gap.includes('\n') ? ' ' : gap))
    .replace(/[\\`*_[\]<>#|~]|&(?=#?\w+;)/g, '\\$&');
}
