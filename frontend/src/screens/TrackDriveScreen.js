export default function TrackDriveScreen() {
  return null;
}
