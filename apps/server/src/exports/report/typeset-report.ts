import { readFileSync } from "node:fs";
import { join } from "node:path";
import { NodeCompiler } from "@myriaddreamin/typst-ts-node-compiler";
import { cloneDeepWith, once } from "es-toolkit";
import type { Report } from "./report-model.ts";

const TEMPLATE_DIRECTORY = join(import.meta.dirname, "template");

/** Typst takes the characters that these lack from the system's fonts. */
const FONT_MODULES = [
  "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf",
  "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  "@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf",
  "@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf",
];

const getCompiler = once(() => {
  const fontBlobs = FONT_MODULES.map((name) => readFileSync(new URL(import.meta.resolve(name))));
  return NodeCompiler.create({ workspace: TEMPLATE_DIRECTORY, fontArgs: [{ fontBlobs }] });
});

/** The report reaches the template as JSON, so a user's text is never read as markup. */
export function typesetReport(report: Report): Uint8Array {
  const compiler = getCompiler();
  let imageCount = 0;
  function addVirtualFile(image: Uint8Array): string {
    const fileName = `image-${imageCount++}.jpg`;
    compiler.mapShadow(join(TEMPLATE_DIRECTORY, fileName), Buffer.from(image));
    return fileName;
  }

  try {
    const data = cloneDeepWith(report, (value) =>
      value instanceof Uint8Array ? addVirtualFile(value) : undefined,
    );
    const compilation = compiler.compile({
      mainFilePath: join(TEMPLATE_DIRECTORY, "report.typ"),
      inputs: { report: JSON.stringify(data) },
    });
    const document = compilation.result;
    if (document) return compiler.pdf(document);
    throw new Error(`Typst failed: ${JSON.stringify(compilation.takeError()?.shortDiagnostics)}`);
  } finally {
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}
