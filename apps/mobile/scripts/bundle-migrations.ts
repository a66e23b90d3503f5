// Writes the generated SQL migrations as one JSON file, which every bundler can import.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const statements = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
