import path from "node:path";

import { Eta } from "eta";

const eta = new Eta({ views: path.join(import.meta.dirname, "templates"), autoEscape: true, cache: true });

/** Renders `templates/<templateName>.eta`. `<%= %>` escapes its value; `<%~ %>` is only for our own markup. */
export function renderTemplate(templateName: string, values: object): string {
  return eta.render(templateName, values);
}
