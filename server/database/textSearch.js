import { sql } from 'kysely';

export const searchTextContains = text =>
  sql`"tasks"."searchText" like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
