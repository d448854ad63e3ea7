import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { findNearbyPrices } from "../services/api/prices";
import { readRoughPosition } from "../services/location";

/**
 * Takes one position as it mounts, and asks the backend for the prices around it. `onNoFix` is
 * called when there is none. The position is forgotten with the screen.
 */
export function useNearbyPrices(fuel, onNoFix) {
  const [position, setPosition] = useState(null);
  useEffect(() => {
    let isWanted = true;
    readRoughPosition().then((found) => isWanted && (found ? setPosition(found) : onNoFix()));
    return () => {
      isWanted = false;
    };
  }, [onNoFix]);

  const query = useQuery({
    queryKey: ["prices", fuel, position],
    queryFn: ({ signal }) => findNearbyPrices(position, fuel, signal),
    enabled: position !== null,
    gcTime: 0,
  });
  return { isLocating: position === null, query };
}
