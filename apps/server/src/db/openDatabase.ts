import { fileURLToPath } from "node:url";

import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("migrations", import.meta.url));
const MIGRATION_LOCK_ID = 1;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: Pool };

/** Connects and applies pending migrations. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const connection = await pool.connect();
  try {
    // Drizzle's migrator takes no lock, and instances may start simultaneously.
    await connection.query("select pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(drizzle(connection), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // `true` closes the connection, which releases the lock.
    connection.release(true);
  }
  return drizzle(pool, { casing: "snake_case" });
}
