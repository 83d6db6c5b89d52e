/** A SQL condition: each word of `searchSql` occurs in `foldedTextSql`, a result of `fold_text`. */
export const buildHasAllWordsSql = (foldedTextSql: string, searchSql: string): string =>
  String.raw`${foldedTextSql} LIKE ALL (ARRAY(
    SELECT '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    FROM regexp_split_to_table(fold_text(${searchSql}), '\s+') word))`;
