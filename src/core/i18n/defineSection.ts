/** The keys of the English text, without the singular forms that Japanese does not have. */
type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};

/** Declares one feature's text. A key missing from either language is a type error. */
export function defineSection<const English>(section: {
  en: English;
  ja: Translation<NoInfer<English>>;
}): typeof section {
  return section;
}
