import type { WindRecord } from "@cropmap/contracts/wind";
import type { LatLng } from "@cropmap/geo";
import { useQuery } from "@tanstack/react-query";
import { addHours } from "date-fns/addHours";
import { isFuture } from "date-fns/isFuture";
import { useAccount } from "../../../account/AccountContext.ts";
import { createServerWindForecast } from "./wind-forecast.ts";

const REFRESH_INTERVAL_MILLIS = 5 * 60_000;

/** The current hour and the following ones. Empty while loading and when the request fails. */
export function useWindForecast({ lat, lng }: LatLng): WindRecord[] {
  const { api } = useAccount();
  const { data, isSuccess } = useQuery({
    queryKey: ["wind", lat, lng],
    queryFn: () => createServerWindForecast(api).fetchRecords({ lat, lng }),
    refetchInterval: REFRESH_INTERVAL_MILLIS,
    retry: false,
    gcTime: 0,
  });
  return isSuccess ? data.filter((record) => isFuture(addHours(record.time, 1))) : [];
}
