import { formatByteCount } from "@cropmap/contracts/formatting";
import { getProductName } from "@cropmap/contracts/product-name";
import { productTypeSchema } from "@cropmap/contracts/product";
import { useQuery } from "@tanstack/react-query";
import { sortBy } from "es-toolkit";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { useAccount } from "../../account/AccountContext.ts";
import { useServices } from "../../services/ServicesContext.ts";
import { AppText } from "../../ui/AppText.tsx";
import { Banner } from "../../ui/Banner.tsx";
import { ListCard } from "../../ui/Card.tsx";
import { formatLongDate } from "../../ui/dates.ts";
import { ListRow } from "../../ui/ListRow.tsx";
import { ModalSheet } from "../../ui/ModalSheet.tsx";
import { ProgressBar } from "../../ui/ProgressBar.tsx";
import { Column } from "../../ui/Stack.tsx";
import { useColors } from "../../ui/theme.ts";
import { useField } from "../fields/useField.ts";
import type { Flight } from "../fields/useFlights.ts";
import { getPackName } from "./basemap-downloader.ts";
import { measureMaps } from "./map-downloader.ts";
import { describeOfflineStatus, formatSavedSize } from "./offline-description.ts";
import { getTotalByteCount, type OfflineMap } from "./offline-store.ts";
import { OfflineActions } from "./OfflineActions.tsx";
import { useOfflineQueue } from "./OfflineMapsProvider.tsx";
import { useOfflineStatus } from "./useOfflineStatus.ts";

const PACK_POLL_INTERVAL_MILLIS = 1000;

interface OfflineSheetProps {
  flight: Flight;
  onClose: () => void;
}

export function OfflineSheet({ flight, onClose }: OfflineSheetProps): ReactElement | null {
  const account = useAccount();
  const { files } = useOfflineQueue();
  const status = useOfflineStatus(flight);
  const maps = sortBy(status?.maps ?? [], [
    ({ product }) => productTypeSchema.options.indexOf(product.type),
  ]);
  // The queue measures only what it downloads, and the user needs the size to decide.
  useQuery({
    queryKey: ["map-measurement", flight.missionId],
    queryFn: () => measureMaps({ account, files }, maps).then(() => null),
    enabled: status !== null,
    retry: false,
    gcTime: 0,
  });
  if (!status) return null;

  const { label, ...bannerProps } = describeOfflineStatus(status);
  return (
    <ModalSheet
      title={`Maps of ${formatLongDate(flight.flownAt)}`}
      onClose={onClose}
      footer={<OfflineActions missionId={flight.missionId} status={status} />}
    >
      <Banner title={label} {...bannerProps} />
      {status.isPending && status.plannedByteCount > 0 && (
        <Column gap={6}>
          <ProgressBar label="Download" progressPct={status.progressPct} />
          <AppText variant="caption" color="textSecondary" isTabular>
            {formatSavedSize(status.savedByteCount, status.plannedByteCount)}
          </AppText>
        </Column>
      )}
      <ListCard>
        {maps.map((map) => (
          <MapRow key={map.product.id} map={map} />
        ))}
        <BasemapRow fieldId={maps[0].product.fieldId} />
      </ListCard>
    </ModalSheet>
  );
}

function MapRow({ map }: { map: OfflineMap }): ReactElement {
  const { product, savedByteCount } = map;
  const title = getProductName(product);
  const totalByteCount = getTotalByteCount(map);
  if (savedByteCount === 0 || totalByteCount === null)
    return <SizeRow title={title} isSaved={false} size={null} />;
  return (
    <SizeRow
      title={title}
      isSaved={savedByteCount === totalByteCount}
      size={formatSavedSize(savedByteCount, totalByteCount)}
    />
  );
}

function BasemapRow({ fieldId }: { fieldId: string }): ReactElement {
  const { user } = useAccount();
  const { basemap } = useServices();
  const { data: field } = useField(fieldId);
  const { data: packs } = useQuery({
    queryKey: ["basemap-packs"],
    queryFn: basemap.listPacks,
    refetchInterval: PACK_POLL_INTERVAL_MILLIS,
    gcTime: 0,
  });
  const packName = field && getPackName(user, field);
  const pack = packs?.find(({ name }) => name === packName);
  if (!pack) return <SizeRow title="Satellite map" isSaved={false} size={null} />;
  const isSaved = pack.progressPct === 100;
  return (
    <SizeRow
      title="Satellite map"
      isSaved={isSaved}
      size={isSaved ? formatByteCount(pack.byteCount) : `${Math.floor(pack.progressPct)}%`}
    />
  );
}

interface SizeRowProps {
  title: string;
  isSaved: boolean;
  size: string | null;
}

function SizeRow({ title, isSaved, size }: SizeRowProps): ReactElement {
  const colors = useColors();
  const Icon = isSaved ? CircleCheck : CircleDashed;
  return (
    <ListRow
      accessible
      leading={<Icon size={22} color={isSaved ? colors.success : colors.placeholder} />}
      title={title}
      trailing={
        <AppText variant="subtitle" color="textSecondary" isTabular>
          {size ?? "Not saved"}
        </AppText>
      }
    />
  );
}
