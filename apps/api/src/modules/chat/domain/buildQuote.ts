import type { Quote } from "@rueda/shared/schemas/chat";

const MAX_QUOTE_CODE_POINTS = 160;

export function buildQuote({ sequence, senderId, senderName, text, photoUrl, deletedAt }: Quote): Quote {
  const excerpt = text && [...text].slice(0, MAX_QUOTE_CODE_POINTS).join("");
  return { sequence, senderId, senderName, text: excerpt, photoUrl, deletedAt };
}
