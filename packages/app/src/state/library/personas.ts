import { BUILT_IN_PERSONAS, type CustomPersonaInput, type Persona } from "@empanel/shared";
import { eq } from "drizzle-orm";

import type { LibraryDatabase } from "../database/LibraryDatabase";
import { customPersonas } from "../database/schema";

export async function listPersonas(database: LibraryDatabase): Promise<Persona[]> {
  const rows = await database.read((queries) =>
    queries.select().from(customPersonas).orderBy(customPersonas.createdAt),
  );
  return [
    ...BUILT_IN_PERSONAS,
    ...rows.map((row) => ({ ...row, builtIn: false, archetype: "Custom juror", bias: "" })),
  ];
}

export async function saveCustomPersona(
  database: LibraryDatabase,
  id: string,
  input: CustomPersonaInput,
): Promise<void> {
  await database.write((queries) =>
    queries
      .insert(customPersonas)
      .values({ ...input, id, createdAt: new Date().toISOString() })
      .onConflictDoUpdate({ target: customPersonas.id, set: input }),
  );
}

export async function deleteCustomPersona(database: LibraryDatabase, id: string): Promise<void> {
  await database.write((queries) =>
    queries.delete(customPersonas).where(eq(customPersonas.id, id)),
  );
}
