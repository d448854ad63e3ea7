export default function ProStatus() {
  return null;
}
