import { type WindRecord, windRecordsSchema } from "@cropmap/contracts/wind";
import type { LatLng } from "@cropmap/geo";
import type { Account } from "../../../account/account.ts";

export interface WindForecast {
  /** Hourly records, in chronological order. */
  fetchRecords: (position: LatLng) => Promise<WindRecord[]>;
}

export function createServerWindForecast(api: Account["api"]): WindForecast {
  return {
    fetchRecords: ({ lat, lng }) =>
      api.request({
        method: "GET",
        path: "/weather/wind",
        query: { lat, lon: lng },
        responseSchema: windRecordsSchema,
      }),
  };
}
