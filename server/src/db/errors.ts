import pg from 'pg';

export const UNIQUE_VIOLATION = '23505';

/** PostgreSQL's code for a failed query, which Drizzle wraps in an error of its own. */
export function sqlStateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? sqlStateOf(error.cause) : undefined;
}
