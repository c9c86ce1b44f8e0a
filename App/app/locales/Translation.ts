/** The same keys as the English, with the plural forms that Russian adds. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & Partial<Record<`${string}_${'few' | 'many'}`, string>>;
