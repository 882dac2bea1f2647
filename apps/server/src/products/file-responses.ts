import type { ProductType } from "@cropmap/contracts/product";
import type { FastifyReply } from "fastify";
import type { Authentication } from "../auth/tokens.ts";
import type { ServerContext } from "../context.ts";
import { NotFoundError } from "../http/errors.ts";
import { ObjectNotFoundError } from "../storage/object-store.ts";
import { getProductStore } from "./product-store.ts";
import { requireReadyProduct } from "./ready-product.ts";

/** `Vary` keeps a device's cache from answering for a second account. */
export const IMMUTABLE_HEADERS = {
  "Cache-Control": "private, max-age=31536000, immutable",
  Vary: "Authorization, Origin",
};

interface ProductRequest {
  auth: Authentication;
  params: { productId: string };
}

/** Null if the product has no such file. Throws unless it is a ready product of the caller. */
export async function readProductFile(
  { database, objectStore }: ServerContext,
  { auth, params }: ProductRequest,
  key: string,
  expectedType?: ProductType,
): Promise<Uint8Array | null> {
  const product = await requireReadyProduct(database, auth.userId, params.productId);
  if (expectedType && product.type !== expectedType) {
    throw new NotFoundError(`The product has type=${product.type}; expected ${expectedType}`);
  }
  try {
    return await getProductStore(objectStore, product).read(key);
  } catch (error) {
    if (error instanceof ObjectNotFoundError) return null;
    throw error;
  }
}

export function sendFile(
  reply: FastifyReply,
  content: Uint8Array | null,
  contentType: string,
): FastifyReply {
  if (!content) throw new NotFoundError("The product has no file at this path");
  return reply.headers(IMMUTABLE_HEADERS).type(contentType).send(content);
}

/** For a missing image tile: a map draws nothing there, and reports no error. */
export function sendNoContent(reply: FastifyReply): FastifyReply {
  return reply.headers(IMMUTABLE_HEADERS).code(204).send();
}
