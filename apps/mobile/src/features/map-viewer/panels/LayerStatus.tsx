import { NO_RESULT_TEXTS } from "@cropmap/contracts/analysis-result";
import type { Product } from "@cropmap/contracts/product";
import { getProductName, PRODUCT_NAMES } from "@cropmap/contracts/product-name";
import { compact } from "es-toolkit";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Loader from "lucide-react-native/icons/loader";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement } from "react";
import { ProgressBar } from "../../../ui/ProgressBar.tsx";
import { Skeleton } from "../../../ui/Skeleton.tsx";
import type { Flight } from "../../fields/useFlights.ts";
import { describeProcessingProgress } from "../../uploads/processing-progress.ts";
import { useProductRetry } from "../../uploads/useProductRetry.ts";
import type { Viewer } from "../useViewer.ts";
import { DownloadFailure } from "./DownloadFailure.tsx";
import { StatusMessage } from "./StatusMessage.tsx";

const PENDING_MESSAGE = "It appears here as soon as it's ready.";

function ProcessingStatus({ product }: { product: Product }): ReactElement {
  const { progressPct, headline, detail } = describeProcessingProgress([product]);
  return (
    <>
      <StatusMessage
        icon={Loader}
        tone="info"
        title={`${getProductName(product)}: processing`}
        message={compact([headline, detail]).join(" · ")}
      />
      <ProgressBar label="Processing" progressPct={progressPct} />
    </>
  );
}

function FailedStatus({ product }: { product: Product }): ReactElement {
  if (useProductRetry(product.missionId).isQueued) {
    return (
      <StatusMessage
        icon={Clock}
        tone="neutral"
        title="Waiting to retry"
        message="It starts as soon as the server can be reached."
      />
    );
  }
  return (
    <StatusMessage
      icon={CircleAlert}
      tone="danger"
      title="This map couldn't be made"
      message={product.failureReason ?? "Something went wrong on the server."}
    />
  );
}

/** Says why the chosen layer has nothing to show. */
export function LayerStatus({ viewer, flight }: { viewer: Viewer; flight: Flight }): ReactElement {
  const { product, productType, layerQueries } = viewer;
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
    return <StatusMessage icon={Clock} tone="neutral" title={title} message={PENDING_MESSAGE} />;
  }
  if (product.status === "processing") return <ProcessingStatus product={product} />;
  if (product.status === "failed") return <FailedStatus product={product} />;
  if (product.stats.noResultReason) {
    const texts = NO_RESULT_TEXTS[product.stats.noResultReason];
    return <StatusMessage icon={SearchX} tone="warning" {...texts} />;
  }
  const query = layerQueries[productType];
  if (query?.errorUpdateCount) return <DownloadFailure query={query} subject="map" />;
  return <Skeleton blockHeights={[28, 70, 36]} />;
}
