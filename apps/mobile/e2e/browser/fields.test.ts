import { afterAll, afterEach, expect, test } from "vitest";
import { createSquareRing } from "../../../../packages/geo/test/shapes.ts";
import type { Phone } from "./support/phone.ts";
import { startTestSystem } from "./support/test-system.ts";

const system = await startTestSystem();
afterEach(system.closePhones);
afterAll(system.stop);

async function drawField(corners: ReturnType<typeof createSquareRing>) {
  const phone = await system.openPhone(await system.createClient());
  await phone.pressButton("New field");
  await expect
    .poll(async () => (await phone.waitForMap()).zoom, { timeout: 90_000 })
    .toBeGreaterThan(10);
  for (const corner of corners) await phone.tapMap(corner);
  await phone.enterText("Name", "North 40");
  return phone;
}

/** A tap lands on a whole pixel, about 3 m here; a drag positions the corner exactly. */
async function dragCorner(phone: Phone, cornerIndex: number, target: { lat: number; lng: number }) {
  const destination = await phone.projectToPage(target);
  const box = (await phone.getButton(`Corner ${cornerIndex + 1}`).boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await phone.page.context().newCDPSession(phone.page);
  await session.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: [start] });
  await session.send("Input.dispatchTouchEvent", {
    type: "touchMove",
    touchPoints: [{ x: start.x, y: start.y + 40 }],
  });
  await session.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: [destination] });
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

test("check 1: an empty app shows the empty state and the New field button", async () => {
  const phone = await system.openPhone(await system.createClient());

  expect(await phone.readText("No fields yet")).toBe("No fields yet — draw your first field.");
  expect(await phone.getButton("New field").isEnabled()).toBe(true);
});

test("check 2: a boundary of two points is refused and not saved", async () => {
  const phone = await drawField(createSquareRing(40).slice(0, 2));

  await phone.pressButton("Save");

  expect(await phone.readText("3 corners")).toBe("A field needs at least 3 corners.");
  await phone.pressButton("Back");
  await phone.pressButton("Discard");
  expect(await phone.readText("No fields yet")).toBe("No fields yet — draw your first field.");
});

test("check 3: a 40 ha square is listed as 40 ha (98.8 ac)", async () => {
  const corners = createSquareRing(40);
  const phone = await drawField(corners);
  for (const [index, corner] of corners.entries()) await dragCorner(phone, index, corner);

  await phone.pressButton("Save");
  await phone.getButton("Plan mission").waitFor();
  await phone.pressButton("Back");

  expect(await phone.getButton(/North 40/).innerText()).toContain("40 ha (98.8 ac)");
});
