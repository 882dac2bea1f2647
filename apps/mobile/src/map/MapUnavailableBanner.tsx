import { useQuery } from "@tanstack/react-query";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useServices } from "../services/ServicesContext.ts";
import { Badge } from "../ui/Badge.tsx";
import { Banner } from "../ui/Banner.tsx";
import { Row } from "../ui/Stack.tsx";

/** `isCompact` is for a map that is too low to show the field beside a banner. */
export function MapUnavailableBanner({ isCompact }: { isCompact?: boolean }): ReactElement | null {
  const { basemap } = useServices();
  const { data: isAccessRefused } = useQuery({
    queryKey: ["basemap-access"],
    queryFn: basemap.isAccessRefused,
    gcTime: 0,
  });
  if (!isAccessRefused) return null;
  if (isCompact)
    return (
      <Row>
        <Badge tone="warning" icon={TriangleAlert} label="Map unavailable" />
      </Row>
    );
  return (
    <Banner
      tone="warning"
      title="Map unavailable"
      message="Satellite imagery can't be shown. Your fields and maps still work."
    />
  );
}
