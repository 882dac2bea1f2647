import { screen } from "@testing-library/react-native";
import { HEADER_ONLY_PHOTO_SOURCE } from "../../dev/drone-simulator/jpeg-header.ts";
import { photos } from "../../src/database/schema/photos.ts";
import { pressButton } from "../support/test-app.tsx";
import { startMapping } from "./flight-app.ts";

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
  await app.runUntilLanded("Flight complete");
  await pressButton("Download from drone");
  await screen.findByText("The download stopped");

  app.conditions.isSignalLost = false;
  await pressButton("Download the rest");

  await screen.findByText(`${app.plan.estPhotos} photos copied from the drone`);
  expect(readFileNames).toHaveLength(app.plan.estPhotos);
  expect(await app.database.$count(photos)).toBe(app.plan.estPhotos);
});

test("a download stops with a message when the phone is full", async () => {
  const app = await startMapping();
  await app.runUntilLanded("Flight complete");
  app.services.fileSystem.getFreeByteCount = async () => 0;

  await pressButton("Download from drone");

  expect(await screen.findByText("This phone is out of space")).toBeVisible();
});

test("a download from another memory card says so", async () => {
  const app = await startMapping();
  await app.runUntilLanded("Flight complete");
  app.drone.captures = [];

  await pressButton("Download from drone");

  expect(await screen.findByText("Some photos aren't on this card")).toBeVisible();
});
