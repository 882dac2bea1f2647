import { formatCoverage } from "@cropmap/contracts/findings";
import { formatCount, formatHeight, formatNumber } from "@cropmap/contracts/formatting";
import type { ProductQuality, ProductStats, RejectedPhotoGroup } from "@cropmap/contracts/product";
import { PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { Units } from "@cropmap/contracts/settings";
import { sumBy } from "es-toolkit";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import ImageOff from "lucide-react-native/icons/image-off";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { type ReactElement, useState } from "react";
import { useSettings } from "../../../account/AccountContext.ts";
import { Banner } from "../../../ui/Banner.tsx";
import { ListCard } from "../../../ui/Card.tsx";
import { ListRow } from "../../../ui/ListRow.tsx";
import { ModalSheet } from "../../../ui/ModalSheet.tsx";

/** The coverage and accuracy of a flight's maps, and what another flight would add. */
export function FlightQuality({ stats }: { stats: ProductStats }): ReactElement | null {
  const { units } = useSettings();
  const { quality, rejectedPhotos = [], missingProducts = [] } = stats;
  if (!quality && rejectedPhotos.length === 0) return null;
  return (
    <>
      {quality?.warning ? (
        <Banner tone="warning" title="Part of this map is approximate" message={quality.warning} />
      ) : null}
      <ListCard>
        {quality && (
          <ListRow
            icon={BadgeCheck}
            title={`${formatNumber(quality.usedPhotoCount)} of ${formatCount(quality.photoCount, "photo")} used`}
            subtitle={describeQuality(quality, units)}
          />
        )}
        {rejectedPhotos.length > 0 && <RejectedPhotosRow groups={rejectedPhotos} />}
        {missingProducts.map(({ type, advice }) => (
          <ListRow
            key={type}
            icon={Lightbulb}
            title={`${PRODUCT_NAMES[type]}: not from this flight`}
            subtitle={advice}
          />
        ))}
      </ListCard>
    </>
  );
}

function describeQuality({ coveragePct, positionAccuracyM }: ProductQuality, units: Units): string {
  return `Covers ${formatCoverage(coveragePct)} of the field\nPositions within about ${formatHeight(Math.ceil(positionAccuracyM), units)}`;
}

function listFileNames({ fileNames, photoCount }: RejectedPhotoGroup): string {
  const unlistedCount = photoCount - fileNames.length;
  return (
    fileNames.join(", ") + (unlistedCount > 0 ? ` and ${formatNumber(unlistedCount)} more` : "")
  );
}

function RejectedPhotosRow({ groups }: { groups: RejectedPhotoGroup[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const rejectedCount = sumBy(groups, ({ photoCount }) => photoCount);
  const title = `${formatCount(rejectedCount, "photo")} left out`;
  return (
    <>
      <ListRow icon={ImageOff} title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <ListCard>
            {groups.map((group) => (
              <ListRow key={group.reason} title={group.reason} subtitle={listFileNames(group)} />
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
