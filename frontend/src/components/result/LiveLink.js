import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { useAction } from "../../hooks/useAction";
import { showDate } from "../../services/display";
import { canSendLinks, copyLink, sendLink } from "../../services/handOver";
import { refreshPaid } from "../../store/linkActions";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** A link that is open: ways to pass it on, and to fetch who has paid. */
export default function LiveLink({ trip: { id, title, share } }) {
  const copying = useMutation({ mutationFn: () => copyLink(share.link) });
  const sending = useMutation({ mutationFn: () => sendLink(share.link, title) });
  const refreshing = useAction(refreshPaid);
  const { mutate: refreshQuietly } = useAction(refreshPaid);
  useEffect(() => refreshQuietly(id), [refreshQuietly, id]);

  return (
    <>
      <AppText selectable testID="link" variant="smallStrong" tone="action">
        {share.link}
      </AppText>
      <AppText variant="small" tone="secondary">
        Open until {showDate(new Date(share.expiresAt))}.
      </AppText>
      <Row>
        {canSendLinks() && (
          <Button
            icon="paper-plane"
            label="Send link"
            onPress={sending.mutate}
            style={styles.button}
          />
        )}
        <Button
          variant="secondary"
          icon="copy"
          label="Copy link"
          onPress={copying.mutate}
          style={styles.button}
        />
      </Row>
      <Notice tone="success" message={copying.isSuccess && "The link is copied."} />
      <Notice
        tone="danger"
        message={
          (copying.error || sending.error) && "That did not work. Select the link and copy it."
        }
      />
      <Button
        variant="secondary"
        icon="rotate"
        label="Refresh paid status"
        busy={refreshing.isPending}
        onPress={() => refreshing.mutate(id)}
      />
      <Notice tone="success" message={refreshing.isSuccess && "The paid status is up to date."} />
      {refreshing.error && (
        <Notice tone="danger" message={refreshing.error.message}>
          <Button variant="link" label="Retry" onPress={() => refreshing.mutate(id)} />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
