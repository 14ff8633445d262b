import { getSearchWords } from "@rueda/shared/rules/nameSearch";
import type { Language } from "@rueda/shared/schemas/fields";

import { requireData } from "../client/ApiClient.ts";
import { UserClient } from "../client/UserClient.ts";
import { testLogins } from "../testLogins.ts";

export async function seedAccounts(baseUrl: string) {
  let accountCount = 0;

  /** The default e-mail address is the first name: `maria@rueda.test`. */
  function signUp(
    name: string,
    city: string,
    language: Language,
    email = `${getSearchWords(name)[0]}@rueda.test`
  ) {
    accountCount += 1;
    const phone = `+34 600 200 ${100 + accountCount}`;
    return UserClient.signUp(baseUrl, { name, city, language, email, phone, listed: true });
  }

  const staff = await UserClient.signIn(baseUrl, testLogins.staff);
  const collaborator = await signUp("Yoel Marrero", "Madrid", "en", testLogins.collaborator);
  const collaborators = [collaborator, await signUp("Núria Puig", "Barcelona", "es")];
  for (const { id } of collaborators)
    await requireData(staff.put(`/users/${id}/role`, { role: "collaborator" }));

  return {
    staff,
    collaborator,
    collaborators,
    attendee: await signUp("Lucía Fernández", "Valencia", "en", testLogins.attendee),
    newcomer: await signUp("Sam Whitaker", "Bristol", "en", testLogins.newcomer),
    dancers: {
      maria: await signUp("María de la Cruz Díaz", "Sevilla", "es"),
      javier: await signUp("Javier Muñoz", "Madrid", "es"),
      camille: await signUp("Camille Lefèvre", "Lyon", "fr"),
      theo: await signUp("Théo Marchand", "Toulouse", "fr"),
      jonas: await signUp("Jonas Müller", "Köln", "de"),
      annika: await signUp("Annika Weiß", "Hamburg", "de"),
      giulia: await signUp("Giulia Romano", "Milano", "it"),
      matteo: await signUp("Matteo D'Angelo", "Napoli", "it"),
      ines: await signUp("Inês Carvalho", "Porto", "pt"),
      alvaro: await signUp("Álvaro Ibáñez", "Bilbao", "es"),
      elodie: await signUp("Élodie Garnier", "Bordeaux", "fr"),
      lukas: await signUp("Lukas Schäfer", "München", "de")
    }
  };
}

export type SeededAccounts = Awaited<ReturnType<typeof seedAccounts>>;
