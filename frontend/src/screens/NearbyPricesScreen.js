export default function NearbyPricesScreen() {
  return null;
}
