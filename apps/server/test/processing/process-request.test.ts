import { randomUUID } from "node:crypto";
import { MAX_FLIGHT_CAPTURE_COUNT } from "@cropmap/contracts/photo-limits";
import { eq, sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { missions } from "../../src/database/schema/missions.ts";
import { startTestServer } from "../support/test-server.ts";
import { createUploadClient } from "../uploads/upload-client.ts";

const server = await startTestServer();
afterAll(() => server.stop());

async function createClient(missionValues = {}) {
  const client = await createUploadClient(server, missionValues);
  const requestProcessing = (photos?) =>
    client.request(
      "POST",
      `/missions/${client.mission.id}/process`,
      photos && { photoIds: photos.map(({ id }) => id) },
    );
  return {
    ...client,
    requestProcessing,
    requestProducts: async (photos?) => (await requestProcessing(photos)).json(),
    readMissionStatus: async () => (await client.pullRecord("mission")).status,
    setPlan: (plan) =>
      server.context.database
        .update(missions)
        .set({ plan })
        .where(eq(missions.id, client.mission.id)),
  };
}

const listTypes = (products) => products.map(({ type }) => type).sort();
const listIds = (records) => records.map(({ id }) => id).sort();

test("a request without a body queues the products of all photos", async () => {
  const client = await createClient();
  await client.uploadPhoto();

  const response = await client.requestProcessing();

  expect(response.statusCode).toBe(202);
  expect(response.json()).toMatchObject([
    { type: "orthomosaic", status: "queued", fieldId: client.field.id },
    { type: "ndvi", status: "queued", stats: { vegetationIndex: "vari" } },
  ]);
  expect(await client.readMissionStatus()).toBe("processing");
});

test.each([
  ["mapping", 0.8, ["ndvi", "orthomosaic", "plant_count", "weeds"]],
  ["mapping", 1.2, ["ndvi", "orthomosaic", "weeds"]],
  ["point_sampling", 0.8, ["plant_count", "weeds"]],
])("a %s plan at %f cm/px gets %j", async (pattern, gsdCm, expectedTypes) => {
  const client = await createClient();
  await client.setPlan({ pattern, gsdCm });
  await client.uploadPhoto();

  expect(listTypes(await client.requestProducts())).toEqual(expectedTypes);
});

test("the mission is uploading until the last listed photo arrives", async () => {
  const client = await createClient();
  const { photo, url, content } = await client.startUpload();
  await client.requestProcessing([await client.uploadPhoto(), photo]);
  expect(await client.readMissionStatus()).toBe("uploading");

  await client.putContent(url, content);

  expect(await client.readMissionStatus()).toBe("processing");
});

test("a pending photo that is not listed does not delay the mission", async () => {
  const client = await createClient();
  await client.startUpload();

  await client.requestProcessing([await client.uploadPhoto()]);

  expect(await client.readMissionStatus()).toBe("processing");
});

test("concurrent requests for the same photos return the same products", async () => {
  const client = await createClient();
  const photos = [await client.uploadPhoto(), await client.uploadPhoto()];

  const [first, second] = await Promise.all([
    client.requestProducts(photos),
    client.requestProducts(photos.toReversed()),
  ]);

  expect(listIds(second)).toEqual(listIds(first));
});

test("a repeat without a body does not add a photo that the first request left out", async () => {
  const client = await createClient();
  await client.startUpload();
  const products = await client.requestProducts([await client.uploadPhoto()]);

  expect(listIds(await client.requestProducts())).toEqual(listIds(products));
});

test("a request for other photos replaces every product", async () => {
  const client = await createClient();
  await client.uploadPhoto();
  const oldProducts = await client.requestProducts();
  await client.uploadPhoto();

  const newProducts = await client.requestProducts();

  const { records, tombstones } = await client.pullChanges();
  expect(listIds(records.product)).toEqual(listIds(newProducts));
  expect(tombstones.map(({ entityId }) => entityId).sort()).toEqual(listIds(oldProducts));
});

test("refuses a mission whose flight has not ended", async () => {
  const client = await createClient({ status: "ready" });
  await client.uploadPhoto();

  const response = await client.requestProcessing();

  expect(response.statusCode).toBe(409);
  expect(response.json().userMessage).toMatch(/Finish or end this flight/);
});

test("refuses a mission without photos", async () => {
  const response = await (await createClient()).requestProcessing();

  expect(response.statusCode).toBe(409);
  expect(response.json().userMessage).toMatch(/no photos yet/);
});

test("refuses a photo of another account", async () => {
  const [client, otherClient] = await Promise.all([createClient(), createClient()]);
  const photos = [await client.uploadPhoto(), await otherClient.uploadPhoto()];

  expect((await client.requestProcessing(photos)).statusCode).toBe(409);
});

test("refuses photos that support no product, and says what is missing", async () => {
  const client = await createClient();
  await client.uploadPhoto({ band: "nir" });

  const response = await client.requestProcessing();

  expect(response.statusCode).toBe(409);
  expect(response.json().userMessage).toMatch(/both the red and the near-infrared/);
});

test("refuses a flight with more captures than the limit", async () => {
  const client = await createClient();
  const photo = await client.uploadPhoto();
  await server.context.database.execute(sql`
    insert into photos (id, user_id, mission_id, file_name, band, lat, lng, taken_at, byte_count, sha256)
    select gen_random_uuid(), user_id, mission_id, file_name, band, lat, lng, taken_at, byte_count, sha256
    from photos, generate_series(1, ${MAX_FLIGHT_CAPTURE_COUNT}::integer) where id = ${photo.id}`);

  const response = await client.requestProcessing();

  expect(response.statusCode).toBe(409);
  expect(response.json().userMessage).toMatch(/at most 40,000 photos/);
});

test("a refused request leaves the existing products", async () => {
  const client = await createClient();
  const products = await client.requestProducts([await client.uploadPhoto()]);

  await client.requestProcessing([{ id: randomUUID() }]);

  expect(listIds((await client.pullChanges()).records.product)).toEqual(listIds(products));
});
