import type { DatabaseFile } from "@empanel/app/services/storage";

import {
  createDirectoriesExcludedFromBackup,
  DATABASE_DIRECTORY,
  emptyDirectory,
} from "./directories";
import { openSqlConnection } from "./sqlConnection";

export const databaseFile: DatabaseFile = {
  async openConnection() {
    await createDirectoriesExcludedFromBackup();
    return openSqlConnection();
  },
  // `deleteDatabaseAsync` would leave journal files behind.
  deleteFile: async () => emptyDirectory(DATABASE_DIRECTORY),
};
