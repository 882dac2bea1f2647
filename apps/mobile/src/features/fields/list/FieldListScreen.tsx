import { getCropName } from "@cropmap/contracts/crops";
import { formatArea, formatCount } from "@cropmap/contracts/formatting";
import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import FileUp from "lucide-react-native/icons/file-up";
import Plus from "lucide-react-native/icons/plus";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { fields } from "../../../database/schema/fields.ts";
import { missions } from "../../../database/schema/missions.ts";
import { products } from "../../../database/schema/products.ts";
import { useDatabaseQuery } from "../../../database/useDatabaseQuery.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { Button } from "../../../ui/Button.tsx";
import { EmptyState } from "../../../ui/EmptyState.tsx";
import { ErrorState } from "../../../ui/ErrorState.tsx";
import { QueryFallback } from "../../../ui/QueryView.tsx";
import { Screen } from "../../../ui/Screen.tsx";
import { SearchableList } from "../../../ui/SearchableList.tsx";
import { Skeleton } from "../../../ui/Skeleton.tsx";
import { SyncProblemBanner } from "../../sync/SyncProblemBanner.tsx";
import { useInitialSync } from "../../sync/useSyncStatus.ts";
import { useReadOnlyReason } from "../useReadOnlyReason.ts";
import { BoundaryIllustration } from "./BoundaryIllustration.tsx";
import { type FieldSummary, readFieldSummaries } from "./field-summaries.ts";
import { FieldCard } from "./FieldCard.tsx";

/** In a longer list, the import button precedes the fields, where it needs no scrolling. */
const MAX_SHORT_LIST_LENGTH = 12;
const SKELETON_HEIGHTS = [52, 122, 122, 122];

export function FieldListScreen(): ReactElement {
  const query = useDatabaseQuery({
    queryKey: ["field-summaries"],
    tables: [fields, missions, products],
    read: readFieldSummaries,
  });
  if (!query.data) {
    return (
      <Screen title="Fields">
        <QueryFallback query={query} subject="your fields" skeletonHeights={SKELETON_HEIGHTS} />
      </Screen>
    );
  }
  if (query.data.length > 0) return <FieldList summaries={query.data} />;
  return (
    <Screen title="Fields">
      <OfflineBanner message="Connect to the internet to add your first field." />
      <SyncProblemBanner />
      <EmptyFieldList />
    </Screen>
  );
}

function EmptyFieldList(): ReactElement {
  const { status, failureMessage, retry } = useInitialSync();
  if (status === "running") return <Skeleton blockHeights={SKELETON_HEIGHTS} />;
  if (status === "failed" && failureMessage) {
    return (
      <ErrorState title="Couldn't load your fields" message={failureMessage} onRetry={retry} />
    );
  }
  return (
    <EmptyState
      illustration={<BoundaryIllustration />}
      title="No fields yet — draw your first field."
      message="Tap its corners on the satellite map, or bring the boundaries you already have."
    >
      <NewFieldButton />
      <ImportBoundariesButton />
    </EmptyState>
  );
}

function FieldList({ summaries }: { summaries: FieldSummary[] }): ReactElement {
  const { units } = useSettings();
  const totalAreaHa = sumBy(summaries, ({ field }) => field.areaHa);
  const isLongList = summaries.length > MAX_SHORT_LIST_LENGTH;
  return (
    <Screen
      title="Fields"
      subtitle={`${formatCount(summaries.length, "field")} · ${formatArea(totalAreaHa, units)}`}
      headerAction={<NewFieldButton isCompact />}
      isList
    >
      <SearchableList
        items={summaries}
        keyExtractor={({ field }) => field.id}
        renderItem={({ item }) => <FieldCard {...item} />}
        getItemText={({ field }) => `${field.name} ${getCropName(field.crop ?? "")}`}
        searchLabel="Search fields"
        noMatchTitle="No field matches"
        noMatchMessage="Try part of a field's name, or its crop."
        header={
          <>
            <OfflineBanner message="You can still plan, fly and scout saved maps." />
            <SyncProblemBanner />
            {isLongList && <ImportBoundariesButton isCompact />}
          </>
        }
        footer={isLongList ? undefined : <ImportBoundariesButton />}
      />
    </Screen>
  );
}

function OfflineBanner({ message }: { message: string }): ReactElement | null {
  const readOnlyReason = useReadOnlyReason();
  if (!readOnlyReason) return null;
  return <Banner tone="neutral" icon={WifiOff} title={readOnlyReason} message={message} />;
}

function NewFieldButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useReadOnlyReason() !== null;
  return (
    <Button
      label="New field"
      icon={Plus}
      isCompact={isCompact}
      isDisabled={isReadOnly}
      onPress={() => navigation.navigate("FieldEditor", {})}
    />
  );
}

function ImportBoundariesButton({ isCompact }: { isCompact?: boolean }): ReactElement {
  const navigation = useNavigation();
  const isReadOnly = useReadOnlyReason() !== null;
  return (
    <Button
      variant="secondary"
      label="Import boundaries"
      icon={FileUp}
      isCompact={isCompact}
      isDisabled={isReadOnly}
      onPress={() => navigation.navigate("BoundaryImport")}
    />
  );
}
