import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import type { Permission, PermissionStatus } from "./permissions.ts";
import { useServices } from "./ServicesContext.ts";

interface PermissionState {
  /** Undefined until it has been read. It is read again when the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Resolves with true if the permission is granted. */
  requestPermission: () => Promise<boolean>;
}

export function usePermission(permission: Permission): PermissionState {
  const { permissions } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: ["permission", permission],
    queryFn: () => permissions.getStatus(permission),
    networkMode: "always",
    staleTime: 0,
    gcTime: 0,
    refetchOnWindowFocus: true,
  });
  const requestPermission = useCallback(async () => {
    const result = await permissions.requestPermission(permission);
    queryClient.setQueryData(["permission", permission], result);
    return result === "granted";
  }, [permission, permissions, queryClient]);
  return { status, requestPermission };
}
