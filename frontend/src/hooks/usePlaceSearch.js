import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { findPlaces } from "../services/api/maps";
import { useSettled } from "./useSettled";

const TYPING_PAUSE_MS = 150;

/** Places for the text, once typing pauses. A request for older text is cancelled. */
export function usePlaceSearch(text, near) {
  const wanted = text.trim();
  const settled = useSettled(wanted, TYPING_PAUSE_MS);
  const query = useQuery({
    queryKey: ["places", settled, near],
    queryFn: ({ signal }) => findPlaces(settled, near, signal),
    enabled: settled !== "" && wanted !== "",
    placeholderData: keepPreviousData,
  });
  return {
    places: (wanted && settled && query.data) || [],
    isCurrent: settled === wanted && query.isSuccess && !query.isPlaceholderData,
    error: wanted ? query.error : null,
    retry: () => query.refetch(),
  };
}
