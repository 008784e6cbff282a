/**
 * The keys of an English locale, without its singular forms, which Indonesian does not have.
 * A plural is written as `key` and `key_one`, never `key_other`: Hermes has no `Intl.PluralRules`,
 * so i18next applies English rules to Indonesian, and must find `key` for a count of 1.
 */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
