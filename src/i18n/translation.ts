/**
 * The keys of the English strings `T`, without the `_one` plural forms: Korean and Japanese use
 * only `_other`.
 */
export type Translation<T> = {
  [Key in keyof T as Key extends `${string}_one` ? never : Key]: T[Key] extends string
    ? string
    : Translation<T[Key]>;
};
