import { ENERGY_UNITS, energyFamily, readOdometerPair } from "@tripcost/domain";

import { showDistance, showDuration, showKm } from "../../services/display";
import ManualDistanceField from "../plan/ManualDistanceField";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Notice from "../ui/Notice";
import NumberField from "../ui/NumberField";

const BRIDGED_WORTH_TELLING_KM = 1;

function OdometerFields({ form: { draft, reading, edit } }) {
  const { unit } = draft.manualDistance;
  const readings = readOdometerPair(draft);
  const { distance, differsFromGps } = reading.distance.value ?? {};
  return (
    <>
      {["start", "end"].map((end) => (
        <NumberField
          key={end}
          label={`Odometer at ${end}`}
          placeholder="Optional"
          suffix={unit}
          value={draft.odometer[end]}
          error={readings?.[end].error}
          onChangeText={(text) => edit((next) => (next.odometer[end] = text))}
        />
      ))}
      {differsFromGps && (
        <Notice
          tone="warning"
          message={`The odometer gives ${showDistance(distance)}, more than 20% from the GPS distance. It is used as typed, so check the readings.`}
        />
      )}
    </>
  );
}

/** What a tracked drive measured, and the figures from the car that can take its place. */
export default function DriveCard({ form }) {
  const { draft, reading, edit } = form;
  const { distanceKm, elapsedMs, bridgedKm } = draft.drive;
  const { unit } = draft.manualDistance;
  const family = energyFamily(reading.energyType);
  return (
    <Card title="The drive">
      <AppText>
        GPS measured {showKm(distanceKm, unit)} in {showDuration(elapsedMs / 60_000)}.
      </AppText>
      {bridgedKm > BRIDGED_WORTH_TELLING_KM && (
        <Notice
          tone="warning"
          message={`${showKm(bridgedKm, unit)} of that had no signal and was bridged in straight lines. The odometer is more exact.`}
        />
      )}
      {draft.isManual ? (
        <ManualDistanceField
          form={form}
          onChangeText={(text) => edit((next) => (next.manualDistance.text = text))}
        />
      ) : (
        <OdometerFields form={form} />
      )}
      <Button
        variant="link"
        label={draft.isManual ? "Use GPS or the odometer" : "Type the distance instead"}
        onPress={() => edit((next) => (next.isManual = !next.isManual))}
      />
      <NumberField
        label="Energy used"
        placeholder="Optional"
        suffix={ENERGY_UNITS[draft.energyUsed[family].unit].label}
        hint="If you know it, it takes the place of the estimate."
        value={draft.energyUsed[family].text}
        error={reading.energyUsed.error}
        onChangeText={(text) => edit((next) => (next.energyUsed[family].text = text))}
      />
    </Card>
  );
}
