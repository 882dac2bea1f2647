import { expect, test } from "vitest";
import { triggerCamera } from "../../apps/mobile/dev/drone-simulator/camera.ts";
import { readDroneFiles } from "../../apps/mobile/src/features/flight/transfer/drone-files.ts";
import { createHarness, startMapping, waitForLanding } from "./support.ts";

test("lists the JPEG, red and near-infrared files of a multispectral capture", async () => {
  const harness = await createHarness({ settings: { captureType: "multispectral" } });
  await harness.takeOff();
  await waitForLanding(harness);

  const { files } = await readDroneFiles(harness.app.storage.database, harness.mission.id);

  const suffixes = files
    .filter((file) => file.fileIndex === 1)
    .map((file) => file.fileName.split("_0001_")[1]);
  expect(suffixes).toEqual(["D.JPG", "MS_R.TIF", "MS_NIR.TIF"]);
});

test("excludes a photo that the pilot took away from the plan", async () => {
  const harness = await createHarness({ homeDistanceM: 200 });
  await harness.takeOff();
  triggerCamera(harness.simulator.world);
  await waitForLanding(harness);

  const { files } = await readDroneFiles(harness.app.storage.database, harness.mission.id);

  expect(files).toHaveLength(harness.drone.captures.length - 1);
});

test("a later check completes a mission whose landing the app did not observe", async () => {
  const harness = await startMapping("mavic-3m");
  harness.app.kill();
  await harness.runUntil(() => !harness.drone.areMotorsOn);
  harness.conditions.isSignalLost = true;
  await harness.relaunchApp();
  harness.app.controller.declareLanding();
  await harness.runUntil(() => !harness.app.live.flight);

  harness.conditions.isSignalLost = false;
  await harness.runTask(harness.app.controller.readMemoryCard(async () => {}));

  expect(await harness.readMission()).toMatchObject({ status: "completed" });
});
