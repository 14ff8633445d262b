import type { Language } from "@rueda/shared/schemas/fields";
import { compact } from "es-toolkit";

import type { DocumentBlock, DocumentSection } from "./documentSection.ts";

/** The values of the `email` template. */
export interface EmailContent {
  language: Language;
  organiserName: string;
  eventName?: string;
  title: string;
  body: string;
  sections: DocumentSection[];
  note?: string;
  contact?: { text: string; phone: string; url: string };
}

function formatBlock({ heading, text, rows = [] }: DocumentBlock): string {
  const rowLines = rows.map(({ label, value }) => `${label}: ${value}`);
  return compact([heading, text, ...rowLines]).join("\n");
}

function formatSection({ title, blocks }: DocumentSection): string {
  return [title, "-".repeat(title.length), blocks.map(formatBlock).join("\n\n")].join("\n");
}

/** The plain-text alternative. It omits `title`, with which the subject begins. */
export function formatEmailText({ body, sections, note, contact, organiserName }: EmailContent): string {
  const contactLine = contact && `${contact.text} ${contact.phone}`;
  return compact([body, ...sections.map(formatSection), note, contactLine, organiserName]).join("\n\n");
}
