import { errorResponseSchema } from "@cropmap/contracts/api-error";
import type { z } from "zod";
import type { Services } from "../services/services.ts";
import { ApiError } from "./api-error.ts";

const DEFAULT_TIMEOUT_MILLIS = 20_000;

interface ApiRequest<Result> {
  /** Defaults to GET. */
  method?: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number>;
  /** Sent as JSON. */
  body?: unknown;
  /** Without it the response body is ignored. */
  responseSchema?: z.ZodType<Result>;
  timeoutMillis?: number;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Rejects with `ApiError`. */
  request: <Result = void>(request: ApiRequest<Result>) => Promise<Result>;
  /** For transfers and map tiles, which native code requests. */
  getUrl: (path: string) => string;
  getAuthHeaders: () => Record<string, string>;
}

export interface ApiClientOptions extends Pick<Services, "serverUrl" | "fetch"> {
  getToken?: () => string;
  onTokenRejected?: () => void;
}

interface JsonResponse {
  statusCode: number;
  /** Undefined if the body is empty, truncated or not JSON. */
  json: unknown;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { serverUrl, fetch, getToken, onTokenRejected } = options;
  const getUrl = (path: string): string => serverUrl + path;
  const getAuthHeaders = (): Record<string, string> =>
    getToken ? { Authorization: `Bearer ${getToken()}` } : {};

  async function fetchJson(request: ApiRequest<unknown>): Promise<JsonResponse> {
    const { method = "GET", path, query, body, signal } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, request.timeoutMillis ?? DEFAULT_TIMEOUT_MILLIS);
    signal?.addEventListener("abort", abortRequest);
    if (signal?.aborted) abortRequest();

    const headers = getAuthHeaders();
    if (body !== undefined) headers["Content-Type"] = "application/json";
    try {
      const response = await fetch(getUrl(path) + formatQuery(query), {
        method,
        headers,
        body: JSON.stringify(body),
        signal: controller.signal,
      });
      return { statusCode: response.status, json: await response.json().catch(() => undefined) };
    } catch (error) {
      throw new ApiError(null, { code: "unreachable", message: `${method} ${path}: ${error}` });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abortRequest);
    }
  }

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const sentToken = getToken?.();
    const response = await fetchJson(request);
    if (response.statusCode < 400) return parseResult(request, response);

    const error = parseError(request, response);
    if (error.code === "unauthorized" && sentToken === getToken?.()) onTokenRejected?.();
    throw error;
  }

  return { request: sendRequest, getUrl, getAuthHeaders };
}

function formatQuery(query: ApiRequest<unknown>["query"]): string {
  if (!query) return "";
  const pairs = Object.entries(query).map(([key, value]) => `${key}=${encodeURIComponent(value)}`);
  return `?${pairs.join("&")}`;
}

function parseResult<Result>(
  { path, responseSchema }: ApiRequest<Result>,
  { json }: JsonResponse,
): Result {
  if (!responseSchema) return undefined as Result;
  const result = responseSchema.safeParse(json);
  if (result.success) return result.data;
  // A dropped connection or a captive portal causes this, so it counts as no response.
  throw new ApiError(null, { code: "invalid_response", message: `${path}: ${result.error}` });
}

function parseError({ path }: ApiRequest<unknown>, { statusCode, json }: JsonResponse): ApiError {
  const fallback = { code: "http_error", message: `${path}: statusCode=${statusCode}` };
  return new ApiError(statusCode, errorResponseSchema.safeParse(json).data ?? fallback);
}
