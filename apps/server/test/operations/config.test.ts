import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { environmentSchema, parseConfig } from "../../src/config.ts";

function readProjectFile(path) {
  return readFileSync(new URL(`../../../../${path}`, import.meta.url), "utf8");
}

const example = parseEnv(readProjectFile("apps/server/.env.example"));

test.each(["apps/server/.env.example", "docs/deployment.md"])("%s lists every variable", (path) => {
  const listedNames = readProjectFile(path).match(/\b[A-Z][A-Z\d_]+\b/g);

  expect(listedNames).toEqual(expect.arrayContaining(Object.keys(environmentSchema.shape)));
});

test("accepts .env.example", () => {
  expect(parseConfig(example)).toMatchObject({ port: 3000, sso: null });
});

test("names every missing variable in one line", () => {
  expect(() => parseConfig({})).toThrow(/^.*DATABASE_URL.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM.*$/);
});

test("treats an empty variable as unset", () => {
  expect(parseConfig({ ...example, PORT: "" }).port).toBe(3000);
});

test("reads TRUSTED_PROXIES as a list", () => {
  const { trustedProxies } = parseConfig({ ...example, TRUSTED_PROXIES: "10.0.0.0/8, ::1" });

  expect(trustedProxies).toEqual(["10.0.0.0/8", "::1"]);
});

test.each([
  [{ PORT: "eighty" }, "PORT"],
  [{ TRUSTED_PROXIES: "proxy.example.com" }, "TRUSTED_PROXIES: expected an IP address"],
  [{ S3_BUCKET: "photos" }, "exactly one of STORAGE_DIRECTORY, S3_BUCKET"],
  [{ OIDC_CLIENT_ID: "app" }, "all or none of OIDC_ISSUER_URL"],
  [{ OIDC_ISSUER_URL: "http://login.example.com" }, "expected an https:// URL"],
])("refuses %o", (variables, expectedMessage) => {
  expect(() => parseConfig({ ...example, ...variables })).toThrow(expectedMessage);
});
