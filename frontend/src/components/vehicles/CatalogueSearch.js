import {
  catalogueConsumption,
  catalogueName,
  isBlank,
  preferredConsumptionUnit,
} from "@tripcost/domain";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCatalogue } from "../../hooks/useCatalogue";
import { showCount, showVehicleFacts } from "../../services/display";
import { selectSettings } from "../../store/settingsSlice";
import { space } from "../../theme";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import OptionRow from "../ui/OptionRow";
import TextField from "../ui/TextField";
import Waiting from "../ui/Waiting";
import { showOrigin } from "./catalogueOrigin";

const PAGE = 6;

/** Finds a car in the bundled catalogue. `onGiveUp` leads to typing a figure instead. */
export default function CatalogueSearch({ onPick, onGiveUp }) {
  const settings = useSelector(selectSettings);
  const { data: catalogue, isFetching, refetch } = useCatalogue();
  const [{ text, limit }, setSearch] = useState({ text: "", limit: PAGE });
  const isSearching = !isBlank(text);
  const found = useMemo(
    () => (catalogue && isSearching ? catalogue.searchCatalogue(text, limit + 1) : []),
    [catalogue, isSearching, text, limit],
  );
  useAnnouncement(found.length > 0 && showCount(Math.min(found.length, limit), "car"));

  function pick(entry) {
    setSearch({ text: "", limit: PAGE });
    onPick(entry);
  }

  const giveUp = <Button variant="link" label="Type my own figure" onPress={onGiveUp} />;
  return (
    <>
      <TextField
        label="Search the catalogue"
        placeholder="Golf diesel 2017"
        autoCapitalize="none"
        maxLength={80}
        value={text}
        onChangeText={(typed) => setSearch({ text: typed, limit: PAGE })}
      />
      {!catalogue && isFetching && <Waiting label="Loading the catalogue…" />}
      {!catalogue && !isFetching && (
        <Notice
          tone="danger"
          message="No connection. This browser has not fetched the catalogue yet."
        >
          <Button variant="link" label="Retry" onPress={() => refetch()} />
          {giveUp}
        </Notice>
      )}
      {catalogue && isSearching && found.length === 0 && (
        <Notice message="No car in the catalogue matches.">{giveUp}</Notice>
      )}
      {found.length > 0 && (
        <View style={styles.results}>
          {found.slice(0, limit).map((entry) => {
            const unit = preferredConsumptionUnit(entry.energyType, settings);
            const facts = showVehicleFacts({
              ...entry,
              consumption: catalogueConsumption(entry, unit),
            });
            return (
              <OptionRow
                key={entry.ref}
                testID="catalogue-entry"
                title={catalogueName(entry)}
                detail={facts}
                onPress={() => pick(entry)}
              >
                <AppText variant="small" tone="muted">
                  {entry.years} · {showOrigin(entry)}
                </AppText>
              </OptionRow>
            );
          })}
        </View>
      )}
      {found.length > limit && (
        <Button
          variant="link"
          label="Show more"
          onPress={() => setSearch({ text, limit: limit + 2 * PAGE })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  results: { marginHorizontal: -space.sm },
});
