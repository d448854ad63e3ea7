import { useAnnouncement } from "../../hooks/useAnnouncement";
import AppText from "./AppText";

export default function ErrorText({ message, ...props }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="small" tone="danger" {...props}>
      {message}
    </AppText>
  );
}
