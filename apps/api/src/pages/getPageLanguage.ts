import { languages, languageSchema, type Language } from "@rueda/shared/schemas/fields";
import { maxBy } from "es-toolkit";
import type { FastifyRequest } from "fastify";
import { z } from "zod";

const languageQuerySchema = z.object({ lang: languageSchema });

/** The supported language with the highest weight in an `Accept-Language` header. */
function findAcceptedLanguage(header: string): Language | undefined {
  const candidates = header
    .toLowerCase()
    .split(",")
    .flatMap((range) => {
      const [tag = "", weight = "1"] = range.replaceAll(" ", "").split(";q=");
      const language = languages.find((code) => code === tag.split("-")[0]);
      return language && Number(weight) > 0 ? [{ language, weight: Number(weight) }] : [];
    });
  return maxBy(candidates, ({ weight }) => weight)?.language;
}

/** The `lang` parameter of the layout's language links, or else the browser's language, or else English. */
export function getPageLanguage({ query, headers }: Pick<FastifyRequest, "query" | "headers">): Language {
  const chosenLanguage = languageQuerySchema.safeParse(query).data?.lang;
  return chosenLanguage ?? findAcceptedLanguage(headers["accept-language"] ?? "") ?? "en";
}
