export type { DoorInput } from "./application/doorInput.ts";
export { applyScan } from "./application/recordScan.ts";
export { correctScanTime } from "./domain/correctScanTime.ts";
export { registerCheckInRoutes } from "./http/checkInRoutes.ts";
export { loadGuest } from "./infrastructure/guestRepository.ts";
export { recordReplacedCode } from "./infrastructure/replacedCodeRepository.ts";
export { buildScanColumns } from "./infrastructure/tables.ts";
