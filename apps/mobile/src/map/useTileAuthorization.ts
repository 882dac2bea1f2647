import { useMemo } from "react";
import { useSnapshot } from "valtio";
import { useAccount } from "../account/AccountContext.ts";
import type { MapViewProps } from "../services/map-view.ts";

export function useTileAuthorization(): MapViewProps["tileAuthorization"] {
  const { api, credentials } = useAccount();
  const { token } = useSnapshot(credentials);
  return useMemo(
    () => ({ urlPrefix: api.getUrl("/products/"), header: `Bearer ${token}` }),
    [api, token],
  );
}
