import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useServices } from "../services/ServicesContext.ts";
import { Banner } from "../ui/Banner.tsx";

export function MapUnavailableBanner(): ReactElement | null {
  const { basemap } = useServices();
  const { data: isAccessRefused } = useQuery({
    queryKey: ["basemap-access"],
    queryFn: basemap.isAccessRefused,
    gcTime: 0,
  });
  if (!isAccessRefused) return null;
  return (
    <Banner
      tone="warning"
      title="Map unavailable"
      message="Satellite imagery can't be shown. Your fields and maps still work."
    />
  );
}
