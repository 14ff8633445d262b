export { registerDoorSaleRoutes } from "./http/doorSaleRoutes.ts";
