import type { Product } from "@cropmap/contracts/product";
import { skipToken, useQuery } from "@tanstack/react-query";
import type { Account } from "../../account/account.ts";
import { useAccount } from "../../account/AccountContext.ts";
import { downloadServerFile } from "../../api/download-file.ts";
import { getRecordDirectory } from "../../database/account-storage.ts";
import { useColorRamp } from "../../map/useColorRamp.ts";
import type { FileTransfer } from "../../services/file-transfer.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { hasMap } from "../offline-maps/offline-store.ts";

async function loadPreviewUri(
  account: Account,
  fileTransfer: FileTransfer,
  productId: string,
  ramp: string,
): Promise<string> {
  const path = `${getRecordDirectory(account, "product", productId)}/preview-${ramp}.png`;
  if (!(await account.fileSystem.hasFile(path))) {
    const url = account.api.getUrl(`/products/${productId}/preview?ramp=${ramp}`);
    await downloadServerFile(account.api, fileTransfer, { url, path });
  }
  return account.fileSystem.getImageUri(path);
}

/** A small image of a ready product over `product.bounds`, kept on the device. Null until loaded. */
export function useProductPreviewUri(product: Product | null): string | null {
  const account = useAccount();
  const { fileTransfer } = useServices();
  const ramp = useColorRamp();
  const productId = product && hasMap(product) ? product.id : null;
  const { data } = useQuery({
    queryKey: ["product-preview", productId, ramp],
    queryFn: productId ? () => loadPreviewUri(account, fileTransfer, productId, ramp) : skipToken,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return data ?? null;
}
