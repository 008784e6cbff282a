const MAX_DIGIT_COUNT = 12;

/**
 * Returns the digits of a money input. Separators never change the amount: a deleted one cannot be
 * told from the same amount pasted without any, so it simply comes back.
 */
export function parseMoneyText(text: string): string {
  // A pasted `Rp150.000,00` or `150,000.00` ends in cents, which are not two more digits.
  const wholeRupiah = text.replace(/,\d{2}$/, '').replace(/(\d{4}|,\d{3})\.\d{2}$/, '$1');
  return wholeRupiah.replace(/\D/g, '').slice(0, MAX_DIGIT_COUNT);
}
