import { REMINDER_PLACEHOLDERS } from '@/shared/billing/reminderMessage';

export interface TextSelection {
  start: number;
  end: number;
}

/** Returns the first `{word}` that a reminder would leave unfilled. */
export function findUnknownPlaceholder(template: string): string | undefined {
  const knownPlaceholders = REMINDER_PLACEHOLDERS.map(name => `{${name}}`);
  return template.match(/\{[^{}]*\}/g)?.find(match => !knownPlaceholders.includes(match));
}

/** Replaces `selection` with `insertion`, or appends it if there is no selection. */
export function insertText(text: string, insertion: string, selection?: TextSelection) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const cursorIndex = start + insertion.length;
  return {
    text: text.slice(0, start) + insertion + text.slice(end),
    selection: { start: cursorIndex, end: cursorIndex },
  };
}
