import type { DiscountCode } from "../schemas/discountCodes.ts";

/** Removes what does not distinguish two codes: case, width, spaces and invisible characters. */
export function normalizeDiscountCode(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\s\p{Cf}]/gu, "")
    .toUpperCase();
}

export function isCodeApplicable(
  { roomOptionIds }: Pick<DiscountCode, "roomOptionIds">,
  roomOptionId: string
): boolean {
  return roomOptionIds.length === 0 || roomOptionIds.includes(roomOptionId);
}
