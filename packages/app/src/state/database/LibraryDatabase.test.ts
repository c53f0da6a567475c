import { createMemoryDatabaseFile } from "@empanel/dev/fakes/createMemoryDatabaseFile";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { LibraryDatabase } from "./LibraryDatabase";

const CREATE_TABLE = "CREATE TABLE notes (body text);";

function openDatabase(file, migrations = [CREATE_TABLE]) {
  return LibraryDatabase.open({ file, migrations, onChange: () => {} });
}

function readRows(database) {
  return database.read((queries) => queries.values(sql`SELECT * FROM notes`));
}

it("applies only new migrations to stored data", async () => {
  const file = createMemoryDatabaseFile();
  await (
    await openDatabase(file)
  ).write((queries) => queries.run(sql`INSERT INTO notes VALUES ('kept')`));

  const database = await openDatabase(file, [
    CREATE_TABLE,
    "ALTER TABLE notes ADD rank integer DEFAULT 7;",
  ]);

  expect(await readRows(database)).toEqual([["kept", 7]]);
});

it("rolls back a failed write without affecting a concurrent one", async () => {
  const database = await openDatabase(createMemoryDatabaseFile());

  await Promise.allSettled([
    database.write(async (queries) => {
      await queries.run(sql`INSERT INTO notes VALUES ('rolled back')`);
      throw new Error("write failed");
    }),
    database.write((queries) => queries.run(sql`INSERT INTO notes VALUES ('committed')`)),
  ]);

  expect(await readRows(database)).toEqual([["committed"]]);
});
