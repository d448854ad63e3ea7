import unicodeRanges from "@fontsource/montserrat/unicode.json";
import { Asset } from "expo-asset";

export const FONTS = {
  serif: "CormorantBold, Georgia, serif",
  sans: "MontserratMedium, system-ui, sans-serif",
  sansBold: "MontserratBold, system-ui, sans-serif",
};

const SUBSETS = {
  CormorantBold: {
    latin: require("@fontsource/cormorant-garamond/files/cormorant-garamond-latin-700-normal.woff2"),
    "latin-ext": require("@fontsource/cormorant-garamond/files/cormorant-garamond-latin-ext-700-normal.woff2"),
  },
  MontserratMedium: {
    latin: require("@fontsource/montserrat/files/montserrat-latin-500-normal.woff2"),
    "latin-ext": require("@fontsource/montserrat/files/montserrat-latin-ext-500-normal.woff2"),
  },
  MontserratBold: {
    latin: require("@fontsource/montserrat/files/montserrat-latin-700-normal.woff2"),
    "latin-ext": require("@fontsource/montserrat/files/montserrat-latin-ext-700-normal.woff2"),
  },
};

/** Only declares the faces: the browser fetches a subset when a letter on the page needs it. */
export async function loadFonts() {
  for (const [family, files] of Object.entries(SUBSETS)) {
    for (const [subset, file] of Object.entries(files)) {
      const source = `url("${Asset.fromModule(file).uri}")`;
      const descriptors = { unicodeRange: unicodeRanges[subset], display: "swap" };
      document.fonts.add(new FontFace(family, source, descriptors));
    }
  }
}
