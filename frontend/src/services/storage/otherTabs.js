import { Platform } from "react-native";

/** Calls `listener(name, id)` for each record that another browser tab writes or removes. */
export function watchOtherTabs(listener) {
  if (Platform.OS !== "web") return undefined;
  const onStorage = ({ key }) => key && listener(...key.split(":"));
  window.addEventListener("storage", onStorage);
  return () => window.removeEventListener("storage", onStorage);
}
