import { expect, test } from "vitest";
import { parseCoordinates } from "../src/index.ts";

test.each([
  "41.59, -93.62",
  " 41.59 −93.62 ",
  "(41.59,-93.62)",
  "41.59° n, 93.62° w",
  `41°35'24"N 93°37'12"W`,
  "41° 35.4′ N, 93° 37.2′ W",
])("parses %s", (text) => {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(41.59, 8),
    lng: expect.closeTo(-93.62, 8),
  });
});

test.each(["", "41.59", "-93.62, 41.59", "Des Moines", "41,59 -93,62"])("rejects '%s'", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});
