import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import type { HttpServer } from "./server.ts";

/** Describes the routes that are registered after this call. */
export async function registerOpenApi(server: HttpServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Drone Crop Mapping API", version: "1" },
      components: { securitySchemes: { bearerToken: { type: "http", scheme: "bearer" } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const security = input.route.config?.isPublic ? [] : [{ bearerToken: [] }];
      return { schema: { ...schema, security }, url };
    },
  });

  server.get("/openapi.json", { config: { isPublic: true } }, async () => server.swagger());
}
