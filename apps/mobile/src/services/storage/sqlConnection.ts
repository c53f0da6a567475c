import type { SqlConnection } from "@empanel/app/services/storage";
import { openDatabaseAsync } from "expo-sqlite";

export const DATABASE_NAME = "library.db";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    async runQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    runScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
