// Fails if the tables have changed without a migration. It generates into a copy, never the real folder.
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './run.mjs';

const copy = 'node_modules/.cache/schema-check';
rmSync(join(ROOT, copy), { recursive: true, force: true });
cpSync(join(ROOT, 'backend/migrations'), join(ROOT, copy), { recursive: true });
const { output } = await run(
  `drizzle-kit generate --dialect postgresql --casing snake_case --schema "backend/src/**/*.tables.ts" --out ${copy}`,
);
// drizzle-kit exits 0 on a question that nobody answered, so only its own words count.
if (!output.includes('No schema changes')) {
  console.error(`${output}\nThe tables differ from the migrations: npm run migration -w backend`);
  process.exit(1);
}
