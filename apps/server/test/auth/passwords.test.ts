import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { emailCodes, rateLimits } from "../../src/database/schema/auth.ts";
import { users } from "../../src/database/schema/users.ts";
import { startTestServer } from "../support/test-server.ts";
import { isTokenValid } from "./token-check.ts";

const PASSWORD = "correct horse";
const PAST_DATE = new Date(0);

const server = await startTestServer();
const { database } = server.context;
afterAll(() => server.stop());

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});

function postAuth(path, values = {}) {
  const payload = { email, password: PASSWORD, deviceId: randomUUID(), ...values };
  return server.httpServer.inject({ method: "POST", url: `/auth/${path}`, payload });
}

async function requestCode(purpose) {
  await postAuth(purpose);
  return server.mailMessages[0].text.match(/\d{6}/)?.[0];
}

async function signUp() {
  return (await postAuth("sign-up/confirm", { code: await requestCode("sign-up") })).json();
}

function getWrongCode(code) {
  return code === "000000" ? "000001" : "000000";
}

describe("sign-up", () => {
  test("gives a working token for the mailed code", async () => {
    const { token } = await signUp();

    expect(await isTokenValid(server, token)).toBe(true);
  });

  test("creates no account before the code is confirmed", async () => {
    await requestCode("sign-up");

    expect((await postAuth("sign-in")).json().code).toBe("invalid_credentials");
  });

  test("answers the same for an address that has an account, and mails it no code", async () => {
    await signUp();

    const response = await postAuth("sign-up");

    expect(response.statusCode).toBe(204);
    expect(server.mailMessages[0].text).toMatch(/^This address already has an account\D+$/);
  });

  test("refuses a password of 7 characters", async () => {
    const code = await requestCode("sign-up");

    const response = await postAuth("sign-up/confirm", { code, password: "1234567" });

    expect(response.json().message).toContain("at least 8 characters");
  });

  test("refuses an address that contains a mail header", async () => {
    const response = await postAuth("sign-up", { email: "a@example.com\r\nBcc: b@example.com" });

    expect(response.statusCode).toBe(400);
  });

  test("stores the password as an argon2id hash", async () => {
    await signUp();

    const [user] = await database.select().from(users).where(eq(users.email, email));

    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe("e-mail codes", () => {
  test("work once, even for parallel requests", async () => {
    const code = await requestCode("sign-up");

    const responses = await Promise.all(range(3).map(() => postAuth("sign-up/confirm", { code })));

    expect(responses.map(({ statusCode }) => statusCode).toSorted()).toEqual([200, 400, 400]);
  });

  test("expire", async () => {
    const code = await requestCode("sign-up");
    await database.update(emailCodes).set({ expiresAt: PAST_DATE });

    expect((await postAuth("sign-up/confirm", { code })).json().code).toBe("invalid_code");
  });

  test.each([
    { wrongCount: 4, statusCode: 200 },
    { wrongCount: 5, statusCode: 400 },
  ])("give $statusCode after $wrongCount wrong attempts", async ({ wrongCount, statusCode }) => {
    const code = await requestCode("sign-up");
    await Promise.all(
      range(wrongCount).map(() => postAuth("sign-up/confirm", { code: getWrongCode(code) })),
    );

    expect((await postAuth("sign-up/confirm", { code })).statusCode).toBe(statusCode);
  });

  test("serve only their own purpose", async () => {
    const code = await requestCode("sign-up");

    expect((await postAuth("password-reset/confirm", { code })).statusCode).toBe(400);
  });

  test("are limited to 10 a day for an address", async () => {
    await Promise.all(range(10).map(() => postAuth("sign-up")));

    expect((await postAuth("sign-up")).json().userMessage).toBe(
      "Too many tries. Try again in 24 hours.",
    );
  });
});

describe("sign-in", () => {
  test("ignores the address's case and surrounding spaces", async () => {
    const { user } = await signUp();

    const response = await postAuth("sign-in", { email: ` ${email.toUpperCase()} ` });

    expect(response.json().user).toEqual(user);
  });

  test("answers the same for a wrong password and an unknown address", async () => {
    const unknownAddress = await postAuth("sign-in");
    await signUp();

    const wrongPassword = await postAuth("sign-in", { password: "wrong" });

    expect([wrongPassword.statusCode, wrongPassword.body]).toEqual([400, unknownAddress.body]);
  });

  describe("after 10 failures", () => {
    beforeEach(async () => {
      await signUp();
      await Promise.all(range(10).map(() => postAuth("sign-in", { password: "wrong" })));
    });

    test("is refused", async () => {
      expect((await postAuth("sign-in")).statusCode).toBe(429);
    });

    test("is accepted once the window has ended", async () => {
      await database.update(rateLimits).set({ expiresAt: PAST_DATE });

      expect((await postAuth("sign-in")).statusCode).toBe(200);
    });
  });
});

describe("password reset", () => {
  async function resetPassword(password) {
    await postAuth("password-reset/confirm", {
      code: await requestCode("password-reset"),
      password,
    });
  }

  test("replaces the password", async () => {
    await signUp();

    await resetPassword("battery staple");

    expect((await postAuth("sign-in")).statusCode).toBe(400);
    expect((await postAuth("sign-in", { password: "battery staple" })).statusCode).toBe(200);
  });

  test("revokes the other devices' tokens", async () => {
    const { token } = await signUp();

    await resetPassword("battery staple");

    expect(await isTokenValid(server, token)).toBe(false);
  });

  test("mails no code to an unknown address", async () => {
    expect(await requestCode("password-reset")).toBeUndefined();
  });
});
