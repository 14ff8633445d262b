import { hash } from "node:crypto";
import { readFileSync } from "node:fs";

import type { Language } from "@rueda/shared/schemas/fields";
import type { FastifyReply } from "fastify";

import type { Settings } from "../config.ts";
import { layoutTexts } from "./layoutTexts.ts";
import { renderTemplate } from "./renderTemplate.ts";

export interface Page {
  templateName: string;
  language: Language;
  title: string;
  /** The template's `it`. */
  values: object;
  /** From `readStylesheet`. It follows the layout's stylesheet. */
  stylesheet?: string;
  /** Open Graph properties, by their names without `og:`. */
  openGraph?: Record<string, string>;
  /** The query parameters that the language links keep. */
  queryParameters?: Record<string, string>;
}

export function readStylesheet(fileName: string): string {
  return readFileSync(new URL(`assets/${fileName}`, import.meta.url), "utf8");
}

const layoutStylesheet = readStylesheet("page.css");

function getStylesheet({ stylesheet = "" }: Page): string {
  return layoutStylesheet + stylesheet;
}

/** Allows no script, and no style but the page's own. */
function buildContentSecurityPolicy(page: Page): string {
  return [
    "default-src 'none'",
    `style-src 'sha256-${hash("sha256", getStylesheet(page), "base64")}'`,
    "font-src 'self'",
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'"
  ].join("; ");
}

/** Renders a template inside the layout of every public page. */
export function renderPage({ organiserName, termsUrl, privacyUrl }: Settings, page: Page): string {
  return renderTemplate("layout", {
    ...page,
    content: renderTemplate(page.templateName, page.values),
    stylesheet: getStylesheet(page),
    layoutTexts,
    organiserName,
    termsUrl,
    privacyUrl
  });
}

export function sendPage(reply: FastifyReply, settings: Settings, page: Page): FastifyReply {
  return reply
    .type("text/html; charset=utf-8")
    .headers({
      "content-security-policy": buildContentSecurityPolicy(page),
      "content-language": page.language,
      vary: "accept-language"
    })
    .send(renderPage(settings, page));
}
