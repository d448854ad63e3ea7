export default function DriveInProgress() {
  return null;
}
