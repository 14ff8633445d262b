export { deliverEmailJob } from "./application/deliverEmail.ts";
export { loadBookingSections } from "./application/loadBookingSections.ts";
export { bookingTexts } from "./domain/bookingTexts.ts";
export { buildOrganiserContact } from "./domain/buildOrganiserContact.ts";
export { buildReceiptSection } from "./domain/buildReceiptSection.ts";
export type { DocumentSection } from "./domain/documentSection.ts";
