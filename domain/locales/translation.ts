type ManyKey<Key> = Key extends `${infer Base}_other` ? `${Base}_many` : never;

/** The keys of the English `Source`, plus the `_many` plural form that Spanish has for millions. */
export type Translation<Source> = Source extends string
  ? string
  : { [Key in keyof Source as Key | ManyKey<Key>]: Translation<Source[Key]> };
