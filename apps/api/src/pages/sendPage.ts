import { hash } from "node:crypto";
import { readFileSync } from "node:fs";

import type { Language } from "@rueda/shared/schemas/fields";
import type { FastifyReply } from "fastify";

import type { Settings } from "../config.ts";
import { layoutTexts } from "./layoutTexts.ts";
import { renderTemplate } from "./renderTemplate.ts";

const stylesheet = readFileSync(new URL("assets/page.css", import.meta.url), "utf8");

/** Allows no script, and no style but the layout's own. */
const contentSecurityPolicy = [
  "default-src 'none'",
  `style-src 'sha256-${hash("sha256", stylesheet, "base64")}'`,
  "font-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'"
].join("; ");

interface Page {
  templateName: string;
  language: Language;
  title: string;
  /** The template's `it`. */
  values: object;
}

/** Sends a template inside the layout of every public page. */
export function sendPage(
  reply: FastifyReply,
  { organiserName, termsUrl, privacyUrl }: Settings,
  { templateName, language, title, values }: Page
): FastifyReply {
  const content = renderTemplate(templateName, values);
  const html = renderTemplate("layout", {
    language,
    title,
    content,
    stylesheet,
    layoutTexts,
    organiserName,
    termsUrl,
    privacyUrl
  });
  return reply
    .type("text/html; charset=utf-8")
    .headers({
      "content-security-policy": contentSecurityPolicy,
      "content-language": language,
      vary: "accept-language"
    })
    .send(html);
}
