import { useQuery } from "@tanstack/react-query";
import { useDispatch, useSelector } from "react-redux";

import { selectLinkRemovals } from "../../store/linkRemovalsSlice";
import { removeQueuedLinks } from "../../store/linkActions";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

const RETRY_MS = 30_000;

/** Keeps trying to take deleted trips' links off the server, and says so while it cannot. */
export default function LinkRemovalNotice() {
  const dispatch = useDispatch();
  const queued = useSelector(selectLinkRemovals);
  const { errorUpdateCount, isFetching, refetch } = useQuery({
    queryKey: ["linkRemovals", queued],
    queryFn: () => dispatch(removeQueuedLinks()).then(() => null),
    enabled: queued.length > 0,
    staleTime: 0,
    refetchInterval: RETRY_MS,
  });
  if (queued.length === 0 || errorUpdateCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title="A deleted trip's link is still open"
      message="It lives until the server can be reached. The app keeps trying, even after a restart."
    >
      <Button variant="link" label="Retry" busy={isFetching} onPress={() => refetch()} />
    </Notice>
  );
}
