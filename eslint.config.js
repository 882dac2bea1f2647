import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const DEVELOPMENT_CODE = {
  regex: "(^|/)(dev|test|e2e)/|farm-simulator",
  message: "Source must not import development code. Pass stand-ins in from an entry point.",
};
const APP_CODE = {
  regex: "/apps/|^@cropmap/(mobile|server)",
  message: "Packages must not import an app.",
};
const NODE_API = {
  regex: "^node:",
  message: "This code runs on the phone, which has no Node API.",
};
const NATIVE_SERVICES = {
  regex: String.raw`^\..*/native/`,
  allowTypeImports: true,
  message: "Only an entry point imports src/native. Use the injected services.",
};
const LUCIDE_ROOT = {
  regex: "^lucide-react-native$",
  allowTypeImports: true,
  message: "Import each icon from lucide-react-native/icons/<name>; the root import is slow.",
};

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["**/build/", "**/dist/", "**/.data/", "apps/mobile/{android,ios}/"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/{src,dev}/**/*.{ts,tsx}", "{scripts,benchmarks}/**/*.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  restrictImports(["apps/server/src/**"], [DEVELOPMENT_CODE]),
  restrictImports(["packages/*/src/**"], [DEVELOPMENT_CODE, APP_CODE]),
  restrictImports(
    ["packages/{contracts,geo,flight-planning,photo-metadata}/src/**"],
    [DEVELOPMENT_CODE, APP_CODE, NODE_API],
  ),
  restrictImports(
    ["apps/mobile/src/**"],
    [DEVELOPMENT_CODE, NODE_API, NATIVE_SERVICES, LUCIDE_ROOT],
  ),
);
