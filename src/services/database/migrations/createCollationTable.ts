export const CREATE_COLLATION_TABLE: string[] = [
  'CREATE TABLE collation (language TEXT NOT NULL)',
  "INSERT INTO collation VALUES ('en')",
];
