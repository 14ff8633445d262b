import { screen, waitFor } from "@testing-library/react-native";

import { createPickedFile } from "../support/fakeDeviceServices";
import { fillField, pressButton, pressLabel, pressText } from "../support/interactions";
import { createProgrammeFixture, sonClass } from "../support/programmeFixture";
import { renderApp } from "../support/renderApp";
import { fixtures } from "../support/testApi";

async function openEditor(sessionRequests, language = "en") {
  const fixture = await createProgrammeFixture(sessionRequests);
  const user = await fixtures.createUser({ role: "staff", language });
  const { services } = await renderApp({ user, path: `/manage${fixture.path}` });

  async function pickValue(label, value) {
    await pressLabel(label);
    await services.confirmDateTime(value);
  }

  function setPickedLines(...lines) {
    const content = lines.join("\r\n");
    services.documentPicker.pickDocument.mockResolvedValue(
      createPickedFile("programa.csv", "text/csv", content)
    );
  }

  const setPickedRows = (...rows) => setPickedLines("Título;Fecha;Inicio;Fin;Sala;Profesor;Nivel", ...rows);

  return { ...fixture, services, pickValue, setPickedLines, setPickedRows };
}

describe("editor", () => {
  test("adds a session that ends on the next day, in the event's time zone", async () => {
    const { pickValue, listSessions } = await openEditor([sonClass]);

    await pressButton("Add session");
    await fillField("Title", "Party");
    await pickValue(/^Date/, "2027-04-04");
    await pickValue(/^Start/, "23:00");
    await pickValue(/^End/, "04:00");
    await pressButton("Sala Habana");
    await pressButton("Save");

    expect(await screen.findByText("Party")).toBeOnTheScreen();
    expect((await listSessions()).at(-1)).toMatchObject({
      start: "2027-04-04T21:00:00.000Z",
      end: "2027-04-05T02:00:00.000Z",
      room: "Sala Habana"
    });
  });

  test("changes only the edited field", async () => {
    const { sessions, listSessions } = await openEditor([sonClass]);

    await pressText("Son");
    await fillField("Room", "Terraza");
    await pressButton("Save");

    expect(await screen.findByText("Terraza · 1 h")).toBeOnTheScreen();
    expect(await listSessions()).toEqual([{ ...sessions[0], room: "Terraza", version: 2 }]);
  });

  test("reports an end that equals the start", async () => {
    const { pickValue } = await openEditor([sonClass]);

    await pressText("Son");
    await pickValue(/^End/, "10:00");
    await pressButton("Save");

    expect(await screen.findByText("Choose an end that differs from the start.")).toBeOnTheScreen();
  });

  test("warns about a class of 23 hours", async () => {
    const { pickValue } = await openEditor([sonClass]);

    await pressText("Son");
    await pickValue(/^End/, "09:00");

    expect(await screen.findByText(/^Lasts 23 hours/)).toBeOnTheScreen();
  });

  test("shows a concurrent edit and then keeps both changes", async () => {
    const { sessions, listSessions } = await openEditor([sonClass]);
    await pressText("Son");
    await fillField("Room", "Terraza");
    await fixtures.staff.put(`/programme-sessions/${sessions[0].id}`, { ...sonClass, teacher: "Osmel" });

    await pressButton("Save");
    await screen.findByText(/Teacher: Osmel/);
    await pressButton("Save");

    await screen.findByText("Terraza · 1 h");
    expect(await listSessions()).toMatchObject([{ room: "Terraza", teacher: "Osmel" }]);
  });

  test("deletes a session after confirmation", async () => {
    await openEditor([sonClass]);

    await pressText("Son");
    await pressButton("Delete session");
    await pressButton("Delete");

    expect(await screen.findByText("No sessions yet")).toBeOnTheScreen();
  });
});

describe("import", () => {
  const RUMBA_ROW = "Rumba;03/04/2027;18.30;19.30;Terraza;;";

  async function chooseFile() {
    await pressButton("Import a spreadsheet");
    await pressButton("Choose a file");
  }

  test("previews a file without storing it", async () => {
    const { setPickedRows, listSessions } = await openEditor([]);
    setPickedRows(RUMBA_ROW);

    await chooseFile();

    expect(await screen.findByText("Rumba")).toBeOnTheScreen();
    expect(await listSessions()).toEqual([]);
  });

  test("shows the imported sessions in the editor after confirmation", async () => {
    const { setPickedRows } = await openEditor([]);
    setPickedRows(RUMBA_ROW);
    await chooseFile();

    await pressButton("Import 1 session");

    await screen.findByRole("button", { name: "Add session" });
    expect(await screen.findByText("Rumba")).toBeOnTheScreen();
  });

  test("offers no import for a file that changes nothing", async () => {
    const { setPickedRows } = await openEditor([sonClass]);
    setPickedRows("Son;03/04/2027;10:00;11:00;Sala Habana;Yanet Fuentes;Beginner");

    await chooseFile();

    expect(await screen.findByText("The programme already has everything in this file.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Import \d/ })).not.toBeOnTheScreen();
  });

  test("warns about a month-first date that falls outside the event", async () => {
    const { setPickedRows } = await openEditor([]);
    setPickedRows("Rumba;04/03/2027;18.30;19.30;Terraza;;");

    await chooseFile();

    expect(await screen.findByText(/^4 Mar 2027 is outside the event/)).toBeOnTheScreen();
  });

  test("offers the following night for a 00:30 row below a 23:00 row", async () => {
    const { setPickedRows, listSessions } = await openEditor([]);
    setPickedRows("Shows;Sábado 3;23:00;00:30;Teatro;;", "Social;;00:30;05:00;Teatro;;");
    await chooseFile();

    await pressButton("Move to Saturday night");
    await screen.findByText("Read as Saturday night: Sun 4 Apr, 00:30.");
    await pressButton("Import 2 sessions");

    await screen.findByText("Programme imported");
    expect((await listSessions()).at(-1)).toMatchObject({
      title: "Social",
      start: "2027-04-03T22:30:00.000Z"
    });
  });

  test("imports a file after its unknown header is mapped to the missing column", async () => {
    const { setPickedLines, listSessions } = await openEditor([]);
    setPickedLines("Título;Fecha;Inicio;Fin;Dónde;;", RUMBA_ROW);
    await chooseFile();
    await screen.findByText("Missing columns: Room");

    await pressButton("Dónde → Not imported");
    await pressText("Room");
    await pressButton("Import 1 session");

    await screen.findByText("Programme imported");
    expect(await listSessions()).toMatchObject([{ room: "Terraza" }]);
  });

  test("deletes the session that the file lacks after Replace is confirmed", async () => {
    const { setPickedRows, listSessions } = await openEditor([sonClass]);
    setPickedRows(RUMBA_ROW);
    await chooseFile();
    await screen.findByText("Sat 3 Apr, 10:00 · Sala Habana");

    await pressText("Replace the programme");
    await pressButton("Import and replace");
    await pressButton("Replace the programme");

    await screen.findByText("Programme imported");
    expect(await listSessions()).toMatchObject([{ title: "Rumba" }]);
  });

  test("previews again, and then adds, when a session was created after the preview", async () => {
    const { path, setPickedRows, listSessions } = await openEditor([]);
    setPickedRows(RUMBA_ROW);
    await chooseFile();
    await screen.findByText("Rumba");
    await fixtures.staff.post(path, sonClass);

    await pressButton("Import 1 session");
    await screen.findByText(/^Someone changed this/);
    await pressText("Add to it");
    await pressButton("Import 1 session");

    await screen.findByText("Programme imported");
    expect(await listSessions()).toMatchObject([{ title: "Son" }, { title: "Rumba" }]);
  });

  test("lists the errors by row in the user's language", async () => {
    const { setPickedRows } = await openEditor([], "es");
    setPickedRows(RUMBA_ROW, "Son;03/04/2027;tarde;19.30;Terraza;;");

    await pressButton("Importar hoja de cálculo");
    await pressButton("Elegir archivo");

    expect(await screen.findByText("Fila 3 · Inicio")).toBeOnTheScreen();
    expect(screen.getByText("«tarde» no es una hora. Escríbela como 18:30.")).toBeOnTheScreen();
  });

  test("shares a template that the import accepts", async () => {
    const { services } = await openEditor([]);
    await pressButton("Import a spreadsheet");
    await pressButton("Download the template");
    await waitFor(() => expect(services.fileSharing.shareFile).toHaveBeenCalled());
    const [{ fileName, mimeType, content }] = services.fileSharing.shareFile.mock.lastCall;

    services.documentPicker.pickDocument.mockResolvedValue(createPickedFile(fileName, mimeType, content));
    await pressButton("Choose a file");

    expect(await screen.findByText("Example workshop")).toBeOnTheScreen();
  });
});
