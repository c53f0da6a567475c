import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL || "postgres://postgres:postgres@localhost:5432/empanel_development";

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function withMaintenanceClient(
  runQueries: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(getSiblingDatabaseUrl("postgres"));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is required, and connecting to ${client.host}:${client.port} as ${client.user} failed: ${error.message || error.code}. Start it, or set DATABASE_URL.`,
    );
  });
  await runQueries(client).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withMaintenanceClient(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [
      databaseName,
    ]);
    if (rowCount === 0) await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
}

/** Creates an empty database on the development database's server. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `empanel_test_${randomBytes(8).toString("hex")}`;
  const url = getSiblingDatabaseUrl(databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      withMaintenanceClient((client) => client.query(`drop database ${databaseName} with (force)`)),
  };
}
