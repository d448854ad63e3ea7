import Pill from "../ui/Pill";

export default function DriveStatePill({ drive }) {
  if (drive.recordingSince === null) return <Pill label="Paused" tone="accent" />;
  if (drive.hasNoFix) return <Pill label="No GPS signal" tone="warning" />;
  if (drive.isLocating) return <Pill label="Finding your position" />;
  return <Pill label="Recording" tone="success" />;
}
