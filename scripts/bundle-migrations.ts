// Metro cannot import .sql files, so drizzle-kit's migrations are bundled as one JSON file.

import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(({ sql }, index) => ({
  version: index + 1,
  statements: sql.map((statement) => statement.trim()),
}));

writeFileSync('src/core/database/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
