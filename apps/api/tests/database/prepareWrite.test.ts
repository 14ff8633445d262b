import assert from "node:assert/strict";
import { test } from "node:test";

import { eq, sql } from "drizzle-orm";
import { integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { prepareWrite } from "../../src/database/prepareWrite.ts";
import { database } from "../support/harness.ts";

const notes = pgTable("notes", { id: integer(), title: text(), details: jsonb() });

const updateNote = prepareWrite("update_note", notes, (executor, changes) =>
  executor
    .update(notes)
    .set(changes)
    .where(eq(notes.id, sql.placeholder("id")))
    .returning({ title: notes.title, detailsJson: sql`details::text` })
);

await database.execute(sql`create table notes (id serial, title text, details jsonb)`);

async function insertNote() {
  const { rows } = await database.execute(sql`insert into notes values (default, 'Bus', '[1]') returning id`);
  return rows[0];
}

test("leaves a column unchanged when its value is undefined", async () => {
  const [note] = await updateNote(database, { title: "Pool", details: undefined }, await insertNote());

  assert.deepEqual(note, { title: "Pool", detailsJson: "[1]" });
});

test("encodes a value with its column's type", async () => {
  const [note] = await updateNote(database, { details: [2] }, await insertNote());

  assert.deepEqual(note, { title: "Bus", detailsJson: "[2]" });
});

test("stores null in a JSON column as SQL NULL", async () => {
  const [note] = await updateNote(database, { details: null }, await insertNote());

  assert.equal(note.detailsJson, null);
});
