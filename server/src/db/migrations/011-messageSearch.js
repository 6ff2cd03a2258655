import { sql } from 'kysely';

// FTS5 merges its index inside a commit, by the page. Small pages keep that pause short, and
// merging eight segments at a time writes each message fewer times.
const OPTIONS = { pgsz: 1000, automerge: 8 };

export async function up({ db, engine }) {
  if (engine.name !== 'sqlite') return;
  for (const [name, value] of Object.entries(OPTIONS)) {
    await db
      .insertInto('messageSearch')
      .values({ messageSearch: name, rank: sql.lit(value) })
      .execute();
  }
}
