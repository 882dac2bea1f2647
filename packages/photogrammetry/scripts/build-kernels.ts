// Compiles each kernels/<name>.ts to build/kernels/<name>.wasm. Arguments select kernels by name.
import { readdirSync } from "node:fs";
import { basename, join } from "node:path";
import asc from "assemblyscript/asc";

const PACKAGE_DIRECTORY = join(import.meta.dirname, "..");
const COMPILER_OPTIONS = [
  ["--baseDir", PACKAGE_DIRECTORY],
  ["--optimizeLevel", "3"],
  ["--runtime", "stub"],
  ["--enable", "simd"],
  ["--importMemory", "--noAssert"],
].flat();

function listKernelNames(): string[] {
  return readdirSync(join(PACKAGE_DIRECTORY, "kernels"))
    .filter((fileName) => fileName.endsWith(".ts"))
    .map((fileName) => basename(fileName, ".ts"));
}

const selectedNames = process.argv.slice(2);
for (const name of selectedNames.length > 0 ? selectedNames : listKernelNames()) {
  const { error, stderr } = await asc.main([
    `kernels/${name}.ts`,
    "--outFile",
    `build/kernels/${name}.wasm`,
    ...COMPILER_OPTIONS,
  ]);
  if (error) throw new Error(`Kernel ${name} failed to compile:\n${stderr.toString()}`);
}
