import { NO_RESULT_TEXTS } from "@cropmap/contracts/analysis-result";
import { formatDuration } from "@cropmap/contracts/formatting";
import type { Product } from "@cropmap/contracts/product";
import { getProductName, PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Loader from "lucide-react-native/icons/loader";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getUserMessage } from "../../../api/api-error.ts";
import { AppText } from "../../../ui/AppText.tsx";
import { Button } from "../../../ui/Button.tsx";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Skeleton } from "../../../ui/Skeleton.tsx";
import { Column, Row } from "../../../ui/Stack.tsx";
import { RADIUS, type Tone, useColors } from "../../../ui/theme.ts";
import { ProductFailure } from "../../fields/detail/ProductFailure.tsx";
import type { Flight } from "../../fields/useFlights.ts";
import type { Viewer } from "../useViewer.ts";

interface StatusMessageProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
}

const APPEARS_WHEN_READY = "It appears here as soon as it's ready.";

export function StatusMessage({
  icon: Icon,
  tone,
  title,
  message,
}: StatusMessageProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap={12}>
      <View style={[styles.icon, { backgroundColor: colors[`${tone}Fill`] }]}>
        <Icon size={26} color={colors[tone]} />
      </View>
      <Column isFlexible>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="subtitle" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}

function ProcessingStatus({ product }: { product: Product }): ReactElement {
  const { progressPct = 0, remainingSeconds } = product.progress ?? {};
  const timeLeft = remainingSeconds ? `About ${formatDuration(remainingSeconds)} left. ` : "";
  return (
    <>
      <StatusMessage
        icon={Loader}
        tone="info"
        title={`${getProductName(product)}: processing ${Math.floor(progressPct)}%`}
        message={timeLeft + APPEARS_WHEN_READY}
      />
      <ProgressBar label="Processing" progressPct={progressPct} />
    </>
  );
}

/** Says why the chosen layer has nothing to show. */
export function LayerStatus({ viewer, flight }: { viewer: Viewer; flight: Flight }): ReactElement {
  const { product, productType, layerQuery } = viewer;
  if (!product) {
    const missingProduct = flight.products
      .flatMap(({ stats }) => stats.missingProducts ?? [])
      .find(({ type }) => type === productType);
    return (
      <StatusMessage
        icon={Lightbulb}
        tone="neutral"
        title={`${PRODUCT_NAMES[productType]}: not from this flight`}
        message={missingProduct?.advice ?? "Choose another date, or plan a mission for it."}
      />
    );
  }
  if (product.status === "queued") {
    const title = `${getProductName(product)}: queued`;
    return <StatusMessage icon={Clock} tone="neutral" title={title} message={APPEARS_WHEN_READY} />;
  }
  if (product.status === "processing") return <ProcessingStatus product={product} />;
  if (product.status === "failed") {
    return <ProductFailure flight={{ ...flight, products: [product] }} />;
  }
  if (product.stats.noResultReason) {
    const texts = NO_RESULT_TEXTS[product.stats.noResultReason];
    return <StatusMessage icon={SearchX} tone="warning" {...texts} />;
  }
  if (!layerQuery?.errorUpdateCount) return <Skeleton blockHeights={[28, 56, 28]} />;
  return (
    <>
      <StatusMessage
        icon={CloudOff}
        tone="warning"
        title="Not saved on this phone"
        message={getUserMessage(layerQuery.error, "This map needs a signal.")}
      />
      <Button
        variant="secondary"
        isCompact
        label="Try again"
        icon={RotateCw}
        isLoading={layerQuery.isFetching}
        onPress={layerQuery.refetch}
      />
    </>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
});
