import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  casing: "snake_case",
  schema: "./src/state/database/schema.ts",
  out: "./src/state/database/migrations",
});
