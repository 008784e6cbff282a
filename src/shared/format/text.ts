/** Shown in place of a figure that does not exist. */
export const EMPTY_VALUE = '–';

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase() ?? '').join('');
}

/** Joins the parts that are present: `000412 · Home 20`. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces spaces with no-break spaces, so that `text` moves to the next line as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Shows an Indonesian number, E.164 or local, in its grouped local form: `0812-3456-7890`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+62/, '0').replace(/^(08\d{2})(\d{4})(\d+)$/, '$1-$2-$3');
}
