/** Zod rules for form fields. Their limits come from the server, through `fieldLimits`. */
import { z } from 'zod';

import { i18n } from '@/i18n';
import { formatInteger, formatRupiah } from '@/shared/format/money';

export interface TextLimits {
  minLength?: number;
  maxLength: number;
}

export interface NumberLimits {
  minimum: number;
  maximum: number;
}

function limitLength(rule: z.ZodString, { minLength = 0, maxLength }: TextLimits) {
  return rule
    .min(Math.min(minLength, 1), { error: () => i18n.t('common.fieldErrors.required') })
    .min(minLength, { error: () => i18n.t('common.fieldErrors.minLength', { count: minLength }) })
    .max(maxLength, { error: () => i18n.t('common.fieldErrors.maxLength', { count: maxLength }) });
}

export function textRule(limits: TextLimits) {
  return limitLength(z.string().trim(), limits);
}

/** Unlike `textRule`, it does not trim: a space can be part of a password. */
export function passwordRule(limits: TextLimits) {
  return limitLength(z.string(), limits);
}

/** The value of a date field or a radio group that starts as the empty string. */
export const choiceRule = z.string().min(1, { error: () => i18n.t('common.fieldErrors.choose') });

/** Converts the text of a `TextField` or `MoneyField` to a number. */
export function integerRule(
  { minimum, maximum }: NumberLimits,
  format: (value: number) => string = formatInteger,
) {
  const rangeRule = z
    .number()
    .min(minimum, { error: () => i18n.t('common.fieldErrors.minimum', { value: format(minimum) }) })
    .max(maximum, {
      error: () => i18n.t('common.fieldErrors.maximum', { value: format(maximum) }),
    });
  return z
    .string()
    .trim()
    .min(1, { error: () => i18n.t('common.fieldErrors.required') })
    .regex(/^\d+$/, { error: () => i18n.t('common.fieldErrors.wholeNumber') })
    .transform(Number)
    .pipe(rangeRule);
}

export function moneyRule(limits: NumberLimits) {
  return integerRule(limits, formatRupiah);
}

/** Converts an empty field to null, and applies `rule` to any other text. */
export function optionalRule<Output>(rule: z.ZodType<Output, string>) {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(rule.nullable());
}

/** The value of a `SelectField`. */
export interface Selection {
  id: string;
  name: string;
}

const selectionRule = z.custom<Selection | null>();

/** Converts a `Selection` to its identifier, or null. */
export const optionalSelectionRule = selectionRule.transform(selection => selection?.id ?? null);

export const requiredSelectionRule = optionalSelectionRule.pipe(
  z.string({ error: () => i18n.t('common.fieldErrors.choose') }),
);
