export default function LocationStatus() {
  return null;
}
