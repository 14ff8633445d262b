import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./src/modules/*/infrastructure/tables.ts",
  out: "./migrations"
});
