import { screen } from "@testing-library/react-native";
import { HEADER_ONLY_PHOTO_SOURCE } from "../../dev/drone-simulator/jpeg-header.ts";
import { photos } from "../../src/database/schema/photos.ts";
import { pressButton } from "../support/test-app.tsx";
import { startMapping } from "./flight-app.ts";

async function landWithMissedPhotos() {
  const app = await startMapping();
  app.conditions.missedPhotoProbability = 1;
  await app.runUntilText(/photos missed$/);
  app.conditions.missedPhotoProbability = 0;
  return app;
}

test("flying the missed positions completes the mission", async () => {
  const app = await landWithMissedPhotos();
  const { estPhotos } = app.plan;

  await pressButton("Fly missed spots");
  await pressButton("Take off");
  await app.confirmTakeoff();

  expect(
    await app.runUntilText(`${estPhotos} of ${estPhotos} planned photos taken.`),
  ).toBeVisible();
});

test("the pilot can finish without the missed photos", async () => {
  await landWithMissedPhotos();

  await pressButton("Skip");
  await pressButton("Finish mission");

  expect(await screen.findByText("Flight complete")).toBeVisible();
});

test("an interrupted download resumes without reading a file twice", async () => {
  const readFileNames = [];
  const app = await startMapping({
    photoSource: {
      ...HEADER_ONLY_PHOTO_SOURCE,
      readFile(file) {
        if (readFileNames.push(file.fileName) === 2) app.conditions.isSignalLost = true;
        return HEADER_ONLY_PHOTO_SOURCE.readFile(file);
      },
    },
  });
  await app.runUntilText("Flight complete");
  await pressButton("Download from drone");
  await screen.findByText("The download stopped");

  app.conditions.isSignalLost = false;
  await pressButton("Download from drone");

  await screen.findByText(`${app.plan.estPhotos} photos copied from the drone`);
  expect(readFileNames).toHaveLength(app.plan.estPhotos);
  expect(await app.database.$count(photos)).toBe(app.plan.estPhotos);
});

test("a download stops with a message when the phone is full", async () => {
  const app = await startMapping();
  await app.runUntilText("Flight complete");
  app.services.fileSystem.getFreeByteCount = async () => 0;

  await pressButton("Download from drone");

  expect(await screen.findByText("This phone is out of space")).toBeVisible();
});

test("a download from another memory card says so", async () => {
  const app = await startMapping();
  await app.runUntilText("Flight complete");
  app.drone.captures = [];

  await pressButton("Download from drone");

  expect(await screen.findByText("Some photos aren't on this card")).toBeVisible();
});
