import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";
import pLimit from "p-limit";

import type { DatabaseFile, SqlConnection } from "../../services/storage";

export type Queries = BaseSQLiteDatabase<"async", SqliteRemoteResult>;

interface LibraryDatabaseOptions {
  file: DatabaseFile;
  /** SQL scripts in order. `PRAGMA user_version` holds the number applied. */
  migrations: string[];
  onChange: () => void;
}

async function openMigratedConnection({
  file,
  migrations,
}: LibraryDatabaseOptions): Promise<SqlConnection> {
  const connection = await file.openConnection();
  // `secure_delete` overwrites deleted rows. The default rollback journal, unlike a write-ahead
  // log, keeps no copy of them after the commit.
  await connection.runScript("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;");
  const versionRows = await connection.runQuery("PRAGMA user_version", []);
  for (let index = Number(versionRows[0]?.[0]); index < migrations.length; index++) {
    // A migration that rebuilds a table would otherwise cascade the drop to its children.
    await connection.runScript(
      `PRAGMA foreign_keys = OFF; BEGIN; ${migrations[index]}\n; PRAGMA user_version = ${index + 1}; COMMIT; PRAGMA foreign_keys = ON;`,
    );
  }
  return connection;
}

/** The phone's SQLite database. Operations run one at a time, because they share one connection. */
export class LibraryDatabase {
  private readonly runExclusively = pLimit(1);
  private readonly options: LibraryDatabaseOptions;
  private readonly queries: Queries;
  private connection: SqlConnection;

  static async open(options: LibraryDatabaseOptions): Promise<LibraryDatabase> {
    return new LibraryDatabase(options, await openMigratedConnection(options));
  }

  private constructor(options: LibraryDatabaseOptions, connection: SqlConnection) {
    this.options = options;
    this.connection = connection;
    // Drizzle reads `casing` only from its third parameter.
    this.queries = drizzle(
      async (sql, parameters) => ({ rows: await this.connection.runQuery(sql, parameters) }),
      undefined,
      { casing: "snake_case" },
    );
  }

  read<Result>(runQueries: (queries: Queries) => Promise<Result>): Promise<Result> {
    return this.runExclusively(async () => runQueries(this.queries));
  }

  /** Runs `runQueries` in one transaction. */
  async write<Result>(runQueries: (queries: Queries) => Promise<Result>): Promise<Result> {
    const result = await this.runExclusively(() => this.queries.transaction(runQueries));
    this.options.onChange();
    return result;
  }

  /** Replaces the database file with an empty one. */
  async recreateFile(): Promise<void> {
    await this.runExclusively(async () => {
      await this.connection.close();
      try {
        await this.options.file.deleteFile();
      } finally {
        this.connection = await openMigratedConnection(this.options);
      }
    });
    this.options.onChange();
  }
}
