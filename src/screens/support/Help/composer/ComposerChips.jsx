import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../../components/atoms/Button/Button";
import Chip from "../../../../components/atoms/Chip/Chip";
import ChipRow from "../../../../components/molecules/ChipRow/ChipRow";
import { useLayout } from "../../../../theme";
import { suggestGuides } from "../../guideSearch";
import { useGuides } from "../../useGuides";
import DeviceDetailsSheet from "../DeviceDetailsSheet";
import { useDeviceDetails } from "./useDeviceDetails";

/** The guide that best fits `text`, the offer to attach device details, and the other guides. */
export default function ComposerChips({ text, hasDetails, onDetails }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const collectDetails = useDeviceDetails();
  const [details, setDetails] = useState(null);
  const [guide] = suggestGuides(useGuides(), text);

  function handleAttach() {
    onDetails(details);
    setDetails(null);
  }

  return (
    <>
      <ChipRow>
        {guide && (
          <Chip
            icon="bulb-outline"
            label={guide.title}
            aria-label={t("support.suggestedGuide", { title: guide.title })}
            onPress={() => navigation.navigate("Guide", { guideId: guide.id })}
          />
        )}
        {!hasDetails && (
          <Chip
            icon="phone-portrait-outline"
            label={t("deviceDetails.offer")}
            onPress={() => setDetails(collectDetails())}
          />
        )}
        {!isWide && (
          <Chip
            icon="book-outline"
            label={t("routes.Guides")}
            onPress={() => navigation.navigate("Guides")}
          />
        )}
      </ChipRow>
      {details && (
        <DeviceDetailsSheet
          details={details}
          footer={<Button icon="attach" label={t("deviceDetails.attach")} onPress={handleAttach} />}
          onClose={() => setDetails(null)}
        />
      )}
    </>
  );
}
