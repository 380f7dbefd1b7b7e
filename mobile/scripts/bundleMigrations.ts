// Collects drizzle-kit's SQL files into one JSON file, which Metro and Jest import without a plugin.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'db/migrations' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync('db/migrations/statements.json', `${JSON.stringify(migrations, null, 2)}\n`);
