export { createCodeExhaustedError, requireUsableCode } from "./application/checkDiscountCode.ts";
export { copyDiscountCodes } from "./application/copyDiscountCodes.ts";
export { registerDiscountCodeRoutes } from "./http/discountCodeRoutes.ts";
export {
  addCodeUses,
  clearCodeCollaborator,
  selectEnabledCodeIds
} from "./infrastructure/discountCodeRepository.ts";
export { discountCodes } from "./infrastructure/tables.ts";
