/**
 * A dialog, toast, field error or screen title keeps the text that it was opened with, because a
 * user cannot change the language while it shows. The screenshots do, so they translate it again.
 */
import type { TOptions } from 'i18next';
import moment from 'moment';

import { i18n } from '@/i18n';

const CONTAINER_SELECTOR = '[role="dialog"], [role="status"], [role="alert"], [role="heading"]';
const POST_PROCESSOR_NAME = 'recordEnglishText';

const callsByEnglishText = new Map<string, { keys: string | string[]; options: TOptions }>();

function translateMonths(text: string): string {
  const englishMonths = moment.localeData('en').months();
  const pattern = new RegExp(`\\b(${englishMonths.join('|')})\\b`, 'g');
  return text.replace(pattern, month => moment.months(englishMonths.indexOf(month)));
}

/** Repeats, in the current language, the call that produced `text`. */
function translateText(text: string): string {
  const call = callsByEnglishText.get(text);
  if (!call) return translateMonths(text);
  const options = Object.entries(call.options).map(([name, value]) => [
    name,
    typeof value === 'string' && value !== text ? translateText(value) : value,
  ]);
  return i18n.t(call.keys, { defaultValue: text, ...Object.fromEntries(options), lng: undefined });
}

/** Returns a function that puts the English texts back. */
function translateStoredTexts(): () => void {
  const undoActions: (() => void)[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (!node.parentElement?.closest(CONTAINER_SELECTOR)) continue;
    const text = node.data;
    node.data = translateText(text);
    if (node.data !== text) undoActions.push(() => (node.data = text));
  }
  for (const input of Array.from(document.querySelectorAll('textarea'))) {
    const { value, placeholder } = input;
    Object.assign(input, { value: translateText(value), placeholder: translateText(placeholder) });
    undoActions.push(() => Object.assign(input, { value, placeholder }));
  }
  return () => undoActions.forEach(undo => undo());
}

/** Starts recording the English texts that the app produces. */
export function recordStoredTexts() {
  i18n.use({
    type: 'postProcessor',
    name: POST_PROCESSOR_NAME,
    process(text: string, keys: string | string[], options: TOptions) {
      if (i18n.language === 'en') callsByEnglishText.set(text, { keys, options });
      return text;
    },
  });
  i18n.options.postProcess = POST_PROCESSOR_NAME;

  let undoTranslation = () => {};
  return {
    translate() {
      undoTranslation = translateStoredTexts();
    },
    restore() {
      undoTranslation();
      undoTranslation = () => {};
    },
  };
}
