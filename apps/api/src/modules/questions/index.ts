export { questions } from "./infrastructure/tables.ts";
