import { sql } from 'kysely';

export const checkHealth = ({ db }) => sql`select 1`.execute(db);
