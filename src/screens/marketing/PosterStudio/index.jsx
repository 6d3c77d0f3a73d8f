import { useState } from "react";
import { useTranslation } from "react-i18next";

import ChipRow from "../../../components/molecules/ChipRow/ChipRow";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import Screen from "../../shared/Screen";
import SavedPosters from "./SavedPosters";
import SceneGallery from "./SceneGallery";

const TABS = ["scenes", "saved"];

export default function PosterStudioScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState("scenes");
  const options = TABS.map((value) => ({ value, label: t(`posters.tabs.${value}`) }));
  return (
    <Screen>
      <Toolbar>
        <ChipRow options={options} value={tab} onChange={setTab} />
      </Toolbar>
      {tab === "scenes" ? <SceneGallery /> : <SavedPosters onCreate={() => setTab("scenes")} />}
    </Screen>
  );
}
