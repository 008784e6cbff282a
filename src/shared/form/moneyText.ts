import { formatInteger } from '@/shared/format/money';

const MAX_DIGIT_COUNT = 12;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Returns the digits of a money input after the user has edited `previousDigits` to `text`. */
export function parseMoneyText(text: string, previousDigits: string): string {
  // A pasted `Rp150.000,00` ends in cents, which must not be read as two more digits.
  const digits = extractDigits(text.replace(/,\d{2}$/, ''));
  const previousText = formatInteger(previousDigits);
  if (digits !== previousDigits || text.length !== previousText.length - 1) {
    return digits.slice(0, MAX_DIGIT_COUNT);
  }
  // A deleted separator would come straight back, so the digit before it is deleted instead.
  const separatorIndex = [...text].findIndex(
    (character, index) => character !== previousText[index],
  );
  return extractDigits(text.slice(0, separatorIndex - 1) + text.slice(separatorIndex));
}
