export { registerBoardingRoutes } from "./http/boardingRoutes.ts";
