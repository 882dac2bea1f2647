import { mkdir } from "node:fs/promises";
import { Argument, program } from "commander";
import { startTestSystem } from "../browser/support/test-system.ts";
import { SCENES } from "./scenes/index.ts";
import { runScene } from "./support/scene.ts";

program
  .name("capture:screenshots")
  .description("Drives the app to each screen and state, and writes SCENE.STATE.VARIANT.png.")
  .requiredOption("--output-directory <path>", "directory for the screenshots")
  .addArgument(
    new Argument("[scene...]", "scenes to run")
      .choices(Object.keys(SCENES))
      .default(Object.keys(SCENES), "all"),
  )
  .action(async (sceneNames: string[], { outputDirectory }: { outputDirectory: string }) => {
    await mkdir(outputDirectory, { recursive: true });
    const system = await startTestSystem({ hasWorker: true });
    for (const sceneName of sceneNames) {
      try {
        await runScene(system, SCENES[sceneName], { sceneName, outputDirectory });
        console.log(`Captured ${sceneName}`);
      } catch (error) {
        console.error(`Scene ${sceneName} failed:`, error);
        process.exitCode = 1;
      }
    }
    await system.stop();
  });

await program.parseAsync();
