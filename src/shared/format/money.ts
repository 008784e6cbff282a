import { i18n } from '@/i18n';

const COMPACT_UNITS = [
  { name: 'billion', size: 1e9 },
  { name: 'million', size: 1e6 },
  { name: 'thousand', size: 1e3 },
] as const;

/** Groups thousands with points. `Intl` is avoided because its output varies between phones. */
export function formatInteger(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatRupiah(amount: number): string {
  return `${amount < 0 ? '−' : ''}Rp${formatInteger(Math.abs(amount))}`;
}

/** For chart axes only: `Rp1,5 jt`. */
export function formatCompactRupiah(amount: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => amount >= size);
  if (!unit) return formatRupiah(amount);
  const value = String(Math.round((amount / unit.size) * 10) / 10).replace('.', ',');
  return `Rp${i18n.t(`common.compactMoney.${unit.name}`, { value })}`;
}
