import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { watchConnection } from "../services/api/connection";
import { watchOtherTabs } from "../services/storage/otherTabs";
import { loadDevice, reloadRecord, selectLaunch } from "../store/launchSlice";
import { loadFonts } from "../theme/fonts";

preventAutoHideAsync();

/** Starts the app, and says when there is something to show. */
export function useLaunch() {
  const dispatch = useDispatch();
  const [areFontsSettled, setAreFontsSettled] = useState(false);
  const isReady = useSelector(selectLaunch).isReady && areFontsSettled;

  useEffect(() => {
    watchConnection();
    dispatch(loadDevice());
    // If they fail to load, the system's fonts stand in.
    const settle = () => setAreFontsSettled(true);
    loadFonts().then(settle, settle);
    return watchOtherTabs((name, id) => dispatch(reloadRecord(name, id)));
  }, [dispatch]);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return isReady;
}
