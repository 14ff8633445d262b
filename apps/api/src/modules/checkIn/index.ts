export { registerCheckInRoutes } from "./http/checkInRoutes.ts";
export { recordReplacedCode } from "./infrastructure/replacedCodeRepository.ts";
