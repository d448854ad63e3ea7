export default function PaywallScreen() {
  return null;
}
