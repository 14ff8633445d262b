import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { languages } from "@rueda/shared/schemas/fields";
import { range, uniq } from "es-toolkit";
import sharp from "sharp";

import { api, createEventFixture, fakes, requireData, staff } from "../support/harness.ts";

const { event, collaborator } = await createEventFixture({
  startDate: "2027-07-09",
  venueAddress: "Hotel Playa, Av. del Mar 1",
  description: "Salsa by the sea.\nSee www.hotel.test/rooms?a=1&b=2.",
  conditions: "No refunds after 1 June.",
  minFirstPaymentCents: 5_000,
  roomOptions: [
    {
      type: "shared_double",
      name: "Sea view",
      description: "Half board",
      priceCents: 17_900,
      priceSteps: [{ startDate: "2027-02-01", priceCents: 19_900 }],
      capacity: 10
    },
    { type: "pass", name: "Party pass", priceCents: 4_550, capacity: 10 },
    { type: "pass", name: "Artists", priceCents: 0, capacity: 10, saleStatus: "staff_only" }
  ]
});

async function fetchPage(eventId, query = "", language = "en") {
  const response = await fetch(`${api.url}/e/${eventId}${query}`, {
    headers: { "accept-language": language }
  });
  return { status: response.status, html: await response.text() };
}

function assertIncludes(html, expectedText) {
  assert.ok(html.includes(expectedText), `the page lacks ${expectedText}`);
}

function findOpenGraphValue(html, name) {
  return html.match(new RegExp(`property="og:${name}" content="(.*?)"`))?.[1];
}

async function createEventWithPoster(pixels) {
  const image = await sharp(pixels, { raw: { width: 1080, height: 1350, channels: 1 } })
    .jpeg()
    .toBuffer();
  const { photoUrl } = await requireData(staff.uploadFile("/photos", image, "poster.jpg"));
  return (await createEventFixture({ coverPhotoUrl: photoUrl })).event;
}

describe("content", () => {
  const expectedTexts = {
    "the organiser": "Organised by Sabor del Sur Eventos S.L.",
    "the dates": "11 July 2027",
    "the venue address": "Cádiz · Hotel Playa, Av. del Mar 1",
    "a link in the description": 'sea.\nSee <a href="https://www.hotel.test/rooms?a=1&amp;b=2">',
    "an option's description": "2 beds per room · Half board",
    "a price with cents": "€45.50",
    "the next price step": "€179 until 31 January, then €199",
    "the minimum first payment": "at least €50",
    "the conditions": "No refunds after 1 June.",
    "the WhatsApp contact": 'href="https://wa.me/34600100200"',
    "the link to the app": `href="rueda://e/${event.id}">Open in the app`,
    "the App Store link": 'href="https://rueda.test/app-store"',
    "the Google Play link": 'href="https://rueda.test/google-play"'
  };
  for (const [name, expectedText] of Object.entries(expectedTexts)) {
    test(`has ${name}`, async () => assertIncludes((await fetchPage(event.id)).html, expectedText));
  }

  test("lists passes apart from accommodation", async () => {
    assert.match((await fetchPage(event.id)).html, /Accommodation.*Sea view.*Passes.*Party pass/s);
  });

  test("omits staff-only options and collaborators", async () => {
    assert.doesNotMatch((await fetchPage(event.id)).html, new RegExp(`Artists|${collaborator.user.name}`));
  });

  test("shows the next price from the event's midnight", async () => {
    fakes.clock.setTime("2027-01-31T23:00:00Z");

    assertIncludes((await fetchPage(event.id)).html, "<strong>€199</strong>");
  });

  test("has its own text in each of the six languages", async () => {
    const pages = await Promise.all(languages.map((language) => fetchPage(event.id, "", language)));

    assert.equal(uniq(pages.map(({ html }) => html.match(/class="app-link".*?>(.*?)</)[1])).length, 6);
  });

  test("keeps markup in every typed value as text", async () => {
    const text = '"><script>x</script>';
    const roomOptions = [{ type: "pass", name: text, description: text, priceCents: 100, capacity: 1 }];
    const fields = {
      name: text,
      city: text,
      venueAddress: text,
      conditions: text,
      description: `https://a.test/${text}`,
      roomOptions
    };
    const { id } = (await createEventFixture(fields)).event;

    const { html } = await fetchPage(id, `?${new URLSearchParams({ code: text })}`);

    assertIncludes(html, "&lt;script&gt;");
    assert.doesNotMatch(html, /<script/i);
  });
});

describe("status", () => {
  test("is 404 for a draft, exactly as for an unknown or malformed id", async () => {
    const { event: draft } = await createEventFixture({ status: "draft" });

    const draftPage = await fetchPage(draft.id);

    assert.equal(draftPage.status, 404);
    assert.deepEqual(await fetchPage(randomUUID()), draftPage);
    assert.deepEqual(await fetchPage(event.id.slice(0, 20)), draftPage);
  });

  test("a cancelled event has its note, and no prices or link to the app", async () => {
    const { id } = (await createEventFixture()).event;
    await requireData(staff.post(`/events/${id}/cancellation`, { note: "The hotel has closed." }));

    const { html } = await fetchPage(id);

    assert.match(html, /This event is cancelled\.<.*The hotel has closed\./s);
    assert.doesNotMatch(html, /€|rueda:/);
  });

  for (const [now, expectedNotice] of [
    ["2027-07-10T12:00:00Z", ">This event has started"],
    ["2027-07-12T12:00:00Z", ">This event has finished."]
  ]) {
    test(`has a notice and no prices at ${now}`, async () => {
      fakes.clock.setTime(now);

      const { html } = await fetchPage(event.id);

      assertIncludes(html, expectedNotice);
      assert.doesNotMatch(html, /€/);
    });
  }
});

describe("a code in the link", () => {
  test("is passed to the app and kept by the language links", async () => {
    const { html } = await fetchPage(event.id, "?code=son+10&fbclid=1");

    assertIncludes(html, `href="rueda://e/${event.id}?code=SON10"`);
    assertIncludes(html, 'href="?code=SON10&amp;lang=de"');
  });

  test("is ignored when it is invalid", async () => {
    assert.deepEqual(await fetchPage(event.id, "?code=a&code=%00&sessionIndex=x"), await fetchPage(event.id));
  });
});

describe("Open Graph", () => {
  test("has the name, the dates and the city", async () => {
    const { html } = await fetchPage(event.id);

    assert.equal(findOpenGraphValue(html, "title"), event.name);
    assert.match(findOpenGraphValue(html, "description"), /^9\s?–\s?11 July 2027 · Cádiz$/);
  });

  for (const [expectedSize, pixels] of [
    ["full", Buffer.alloc(1080 * 1350)],
    ["thumbnail", randomBytes(1080 * 1350)]
  ]) {
    test(`uses size ${expectedSize} when it is the poster's largest below 300 KB`, async () => {
      const { id, coverPhotoUrl } = await createEventWithPoster(pixels);

      const imageUrl = findOpenGraphValue((await fetchPage(id)).html, "image");

      assert.equal(imageUrl, `${api.url}${coverPhotoUrl}?size=${expectedSize}`);
      assert.equal((await (await fetch(imageUrl)).blob()).type, "image/jpeg");
    });
  }
});

test("serves the longest texts, 12 options and 600 sessions on pages of under 50 KB", async () => {
  const text = "Mañana más salsa ".repeat(300).slice(0, 5_000);
  const roomOptions = range(12).map(() => ({
    type: "pass",
    description: text.slice(0, 500),
    priceCents: 100,
    capacity: 1
  }));
  const { id, startDate } = (await createEventFixture({ description: text, conditions: text, roomOptions }))
    .event;
  const titles = range(600).map((index) => `Workshop ${index}`);
  const rows = titles.map(
    (title) => `${title},${startDate},11:00,12:00,Sala Habana,Dayron y Carla,Intermediate`
  );
  const csv = ["title,date,start,end,room,teacher,level", ...rows].join("\n");
  await requireData(staff.uploadFile(`/events/${id}/programme/import`, csv, "programme.csv"));

  const pages = [];
  for (let query = ""; query !== undefined;) {
    const { html } = await fetchPage(id, query);
    pages.push(html);
    query = html.match(/rel="next" href="(.*?)"/)?.[1].replaceAll("&amp;", "&");
  }

  const byteCounts = pages.map((html) => Buffer.byteLength(html));
  assert.ok(Math.max(...byteCounts) < 50_000, `the pages have ${byteCounts} bytes`);
  assert.deepEqual(
    pages
      .join()
      .match(/Workshop \d+/g)
      .sort(),
    titles.sort()
  );
});

describe("association files", () => {
  const fetchFile = (name) => fetch(`${api.url}/.well-known/${name}`);

  test("lets the iOS app open event links, and no personal link", async () => {
    const { applinks } = await (await fetchFile("apple-app-site-association")).json();

    assert.deepEqual(applinks.details, [
      { appIDs: ["A1B2C3D4E5.app.rueda.mobile"], components: [{ "/": "/e/*" }] }
    ]);
  });

  test("names the Android app and its certificates", async () => {
    const { appId, certificateFingerprints } = api.dependencies.settings.androidApp;

    assert.deepEqual(await (await fetchFile("assetlinks.json")).json(), [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: appId,
          sha256_cert_fingerprints: certificateFingerprints
        }
      }
    ]);
  });

  test("a platform that is not configured has no file and no store link", async (context) => {
    context.mock.property(api.dependencies.settings, "androidApp", undefined);

    assert.equal((await fetchFile("assetlinks.json")).status, 404);
    assert.doesNotMatch((await fetchPage(event.id)).html, /Google Play/);
  });
});
