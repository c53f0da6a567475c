import type { DatabaseFile } from "@empanel/app/services/storage";
import initSqlJs, { type Database } from "sql.js";

/** Real SQLite in memory. Its content outlives a connection, as a file's does. */
export function createMemoryDatabaseFile(): DatabaseFile & { exportText(): string } {
  let storedDatabase: Database | null = null;
  return {
    async openConnection() {
      const database = storedDatabase ?? new (await initSqlJs()).Database();
      storedDatabase = database;
      return {
        runQuery: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
        runScript: async (sql) => void database.exec(sql),
        close: async () => {},
      };
    },
    async deleteFile() {
      storedDatabase = null;
    },
    /** Returns the bytes of the whole file, free pages included, as text. */
    exportText: () => new TextDecoder().decode(storedDatabase?.export()),
  };
}
