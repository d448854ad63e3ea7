import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import Constants from "expo-constants";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";

import { useLaunch } from "../hooks/useLaunch";
import { selectSettings } from "../store/settingsSlice";
import { SchemeContext, palettes } from "../theme";
import { applySystemChrome } from "../theme/systemChrome";
import Stack from "./Stack";
import { linking } from "./linking";

const documentTitle = {
  formatter: (options, route) =>
    [options?.title ?? route?.name, Constants.expoConfig?.name].filter(Boolean).join(" · "),
};

export default function Root() {
  const isReady = useLaunch();
  const preference = useSelector(selectSettings).theme;
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  const colors = palettes[scheme];
  useLayoutEffect(() => {
    applySystemChrome({ preference, scheme, colors });
  }, [preference, scheme, colors]);

  if (!isReady) return null;
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.page } };
  return (
    <SchemeContext value={scheme}>
      <StatusBar style="light" />
      <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
        <Stack />
      </NavigationContainer>
    </SchemeContext>
  );
}
