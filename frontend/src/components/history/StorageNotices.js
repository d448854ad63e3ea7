import { useDispatch, useSelector } from "react-redux";

import { showCount } from "../../services/display";
import { dismissUnreadable, loadDevice, selectLaunch } from "../../store/launchSlice";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

export default function StorageNotices() {
  const dispatch = useDispatch();
  const { hasFailed, unreadableCount } = useSelector(selectLaunch);
  return (
    <>
      {hasFailed && (
        <Notice
          tone="danger"
          title="Your saved trips could not be opened"
          message="The device's storage did not answer. Nothing has been changed."
        >
          <Button variant="link" label="Retry" onPress={() => dispatch(loadDevice())} />
        </Notice>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${showCount(unreadableCount, "saved record")} could not be read`}
          message="What could not be read has been set aside untouched. Everything else is here."
        >
          <Button variant="link" label="Dismiss" onPress={() => dispatch(dismissUnreadable())} />
        </Notice>
      )}
    </>
  );
}
