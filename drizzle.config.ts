import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './src/core/database/schema/index.ts',
  out: './drizzle',
});
