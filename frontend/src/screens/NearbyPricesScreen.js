import { useSelector } from "react-redux";

import Header from "../components/layout/Header";
import Screen from "../components/layout/Screen";
import withDraft from "../components/layout/withDraft";
import ProOnly from "../components/location/ProOnly";
import NoPrices from "../components/prices/NoPrices";
import PricesNearMe from "../components/prices/PricesNearMe";
import { selectIsPro } from "../store/entitlementSlice";

function NearbyPricesScreen({ form, navigation }) {
  const isPro = useSelector(selectIsPro);
  // After a reload in a browser, Costs is no longer the screen underneath.
  const backToCosts = () => navigation.popTo("Costs", { draftId: form.draft.id }, { merge: true });

  function renderContent() {
    if (!isPro)
      return <ProOnly reason="prices" message="Pro shows official fuel prices near you." />;
    if (form.reading.energyType !== "electric") {
      return <PricesNearMe form={form} onDone={backToCosts} />;
    }
    return (
      <NoPrices
        title="Not available here"
        message="The official lists have fuel prices, and none for charging."
        onManual={backToCosts}
      />
    );
  }

  return (
    <Screen header={<Header title="Nearby prices" onBack={backToCosts} />}>
      {renderContent()}
    </Screen>
  );
}

export default withDraft(NearbyPricesScreen);
