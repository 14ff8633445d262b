import type { QuotedMessage } from "@rueda/shared/schemas/chat";

const MAX_QUOTE_CODE_POINTS = 160;

export function buildQuotedMessage({
  sequence,
  senderId,
  senderName,
  text,
  photoUrl,
  deletedAt
}: QuotedMessage): QuotedMessage {
  const excerpt = text && [...text].slice(0, MAX_QUOTE_CODE_POINTS).join("");
  return { sequence, senderId, senderName, text: excerpt, photoUrl, deletedAt };
}
