import { CAPS } from '../caps';
import { escapeMarkdown } from '../markdown';
import { textField } from '../records/fields';

export const lineField = textField(CAPS.lineLength).default('');
export const proseField = textField(CAPS.textLength).default('');

/** Leaves out the parts that are empty. */
export function joined(parts: (string | null)[], separator = '\n'): string {
  return parts.filter(part => part?.trim()).join(separator);
}

export function inBold(text: string): string {
  return text.trim() && `**${escapeMarkdown(text.trim())}**`;
}

/** As in "**Deposit**: 2027-02-14". The value is Markdown already. */
export function labelled(label: string, value: string | null): string {
  return joined([inBold(label), value], ': ');
}

/** Markdown that shows exactly this text, with its line breaks. */
export function literally(text: string): string {
  return text
    .trim()
    .split('\n')
    .map(line =>
      escapeMarkdown(line.trim())
        .replace(/^[-+=]/, '\\$&')
        .replace(/^(\d+)([.)])(?= |$)/, '$1\\$2'),
    )
    .join('\n')
    .replace(/(.)\n(?=.)/g, '$1  \n');
}
