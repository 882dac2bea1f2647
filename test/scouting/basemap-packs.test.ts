import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { deleteAccountData } from "../../apps/mobile/src/account/account.ts";
import { deleteField, saveField, updateField } from "../../apps/mobile/src/database/records.ts";
import { selectPackFields } from "../../apps/mobile/src/features/offline-maps/basemap-downloader.ts";
import { createSquare } from "../../apps/mobile/test/scouting/synthetic-results.ts";
import { createField } from "../../apps/server/test/support/records.ts";
import { openOfflinePhone, waitUntil } from "./offline-phone.ts";

async function openFieldWithPack() {
  const phone = await openOfflinePhone();
  const { listPacks } = phone.services.basemap;
  const field = createField();
  await saveField(phone.account.database, field);
  await waitUntil(async () => (await listPacks()).length === 1);
  return { phone, field, listPacks };
}

test("an edited boundary replaces the field's pack", async () => {
  const { phone, field, listPacks } = await openFieldWithPack();

  const boundary = createSquare({ lat: 42, lng: -93 }, 200);
  await updateField(phone.account.database, field.id, { boundary });

  await waitUntil(async () => (await listPacks()).some(({ bounds }) => bounds[3] > 42));
  expect(await listPacks()).toHaveLength(1);
});

test("a pack is deleted with its field", async () => {
  const { phone, field, listPacks } = await openFieldWithPack();

  await deleteField(phone.account, field.id);

  await expect(waitUntil(async () => (await listPacks()).length === 0)).resolves.toBe(true);
});

test("deleting an account's data keeps only the packs of other accounts", async () => {
  const { phone, listPacks } = await openFieldWithPack();
  await phone.services.basemap.downloadPack("other-account", [0, 0, 0.01, 0.01]);
  await phone.stopQueue();
  await phone.account.database.close();

  await deleteAccountData(phone.services, phone.account);

  expect(await listPacks()).toMatchObject([{ name: "other-account" }]);
});

test("the least recently used fields get no pack beyond the limit of 750 tile packs", () => {
  // Each field needs 2 x 2 tile packs at zoom 15, and shares those of lower zoom levels.
  const fields = range(200).map((index) =>
    createField({
      boundary: createSquare({ lat: 0, lng: (360 / 2 ** 15) * (2 * index + 1) }, 400),
      updatedAt: new Date(2026, 0, 1, 0, index).toISOString(),
    }),
  );

  const selectedFields = selectPackFields(fields, []);

  expect(selectedFields).toEqual(fields.toReversed().slice(0, 175));
});
