import { sql } from 'kysely';

/** Where Socket.IO's adapter holds, for half a minute, what is too large for a NOTIFY. */
export async function up({ db, engine }) {
  if (engine.name !== 'postgres') return;
  await sql`create unlogged table socket_io_attachments (
    id bigserial primary key, created_at timestamptz default now(), payload bytea
  )`.execute(db);
}
