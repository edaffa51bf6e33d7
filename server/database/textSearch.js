import { sql } from 'kysely';

export const tasksContaining = (db, text) =>
  db
    .selectFrom('tasks')
    .where(
      sql`"tasks"."searchText" like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`,
    );
