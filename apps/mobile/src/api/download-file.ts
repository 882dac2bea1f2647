import type { FileTransfer, TransferRequest } from "../services/file-transfer.ts";
import type { ApiClient } from "./api-client.ts";
import { ApiError } from "./api-error.ts";

interface DownloadRequest extends Omit<TransferRequest, "headers"> {
  /** Replace the default `ApiError.userMessage` of these two failures. */
  userMessages?: { unreachable?: string; notFound?: string };
}

/** Streams a file from the server to `path`, with the account's token. Rejects with `ApiError`. */
export async function downloadServerFile(
  api: ApiClient,
  fileTransfer: Pick<FileTransfer, "downloadFile">,
  { userMessages, ...request }: DownloadRequest,
): Promise<void> {
  const { statusCode } = await fileTransfer
    .downloadFile({ ...request, headers: api.getAuthHeaders() })
    .catch((error) => {
      throw new ApiError(null, {
        code: "unreachable",
        message: `GET ${request.url}: ${error}`,
        userMessage: userMessages?.unreachable,
      });
    });
  if (statusCode === 200) return;
  throw new ApiError(statusCode, {
    code: "http_error",
    message: `GET ${request.url}: statusCode=${statusCode}; expected 200`,
    userMessage: statusCode === 404 ? userMessages?.notFound : undefined,
  });
}
