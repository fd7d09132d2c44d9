/** Returns the tables that a statement names. Keywords must be in upper case. */
export function findTableNames(sql: string): string[] {
  return Array.from(
    sql.matchAll(/\b(?:FROM|JOIN|INTO|UPDATE)\s+([a-z_]+)/g),
    ([, tableName = '']) => tableName,
  );
}
