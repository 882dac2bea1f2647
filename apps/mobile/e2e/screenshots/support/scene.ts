import { join } from "node:path";
import type { TestClient } from "../../../../server/test/support/test-client.ts";
import type { Phone } from "../../browser/support/phone.ts";
import type { TestSystem } from "../../browser/support/test-system.ts";
import { createScreenCapture, type ScreenCapture } from "./screen-capture.ts";

export type ScenePhone = Phone & ScreenCapture;

export interface SceneContext {
  system: TestSystem;
  /** Opens the app signed in as `client`, or signed out for null. */
  openPhone: (client: TestClient | null) => Promise<ScenePhone>;
}

/** Drives the app through related states and captures each one. */
export type Scene = (context: SceneContext) => Promise<void>;

/** If `scene` fails, saves the screen as SCENE.failure.png and rethrows. */
export async function runScene(
  system: TestSystem,
  scene: Scene,
  { sceneName, outputDirectory }: { sceneName: string; outputDirectory: string },
) {
  const pathPrefix = join(outputDirectory, sceneName);
  let phone: Phone | undefined;

  async function openPhone(client: TestClient | null) {
    phone = await system.openPhone(client);
    return { ...phone, ...(await createScreenCapture(phone.page, pathPrefix)) };
  }

  try {
    await scene({ system, openPhone });
  } catch (error) {
    await phone?.page.screenshot({ path: `${pathPrefix}.failure.png` });
    throw error;
  } finally {
    await system.closePhones();
  }
}
