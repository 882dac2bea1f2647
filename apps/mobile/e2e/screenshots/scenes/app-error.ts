import type { SceneContext } from "../support/scene.ts";

export async function captureErrorBoundary({ system, openPhone }: SceneContext) {
  const phone = await openPhone(await system.createClient());
  await phone.readText("No fields yet");
  await phone.page.evaluate(() => {
    HTMLCanvasElement.prototype.getContext = () => {
      throw new Error("getContext failed by fault injection");
    };
  });

  await phone.pressButton("New field");
  await phone.readText("The app ran into a problem");
  await phone.captureAllSizes("error-boundary");
}
