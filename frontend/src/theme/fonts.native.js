import { CormorantGaramond_700Bold } from "@expo-google-fonts/cormorant-garamond/700Bold";
import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { loadAsync } from "expo-font";

export const FONTS = {
  serif: "CormorantBold",
  sans: "MontserratMedium",
  sansBold: "MontserratBold",
};

export function loadFonts() {
  return loadAsync({
    [FONTS.serif]: CormorantGaramond_700Bold,
    [FONTS.sans]: Montserrat_500Medium,
    [FONTS.sansBold]: Montserrat_700Bold,
  });
}
