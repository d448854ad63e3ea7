import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";

/** Most desktop browsers have no share sheet. */
export const canSendLinks = () => Platform.OS !== "web" || Boolean(navigator.share);

export async function sendLink(link, title) {
  try {
    // Android shares the message only, so the link goes in it.
    await Share.share({ title, message: `${title}: see your share at ${link}` });
  } catch (error) {
    // A browser reports closing the sheet as a failure.
    if (error.name !== "AbortError") throw error;
  }
}

export async function copyLink(link) {
  if (!(await setStringAsync(link))) throw new Error("The clipboard refused the link.");
}
