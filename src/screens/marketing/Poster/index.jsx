import { useRef } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Row from "../../../components/atoms/Row/Row";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import SplitView from "../../../components/molecules/SplitView/SplitView";
import { useIsOnline } from "../../../hooks/useRegister";
import { useLayout } from "../../../theme";
import Screen from "../../shared/Screen";
import CopyText from "../CopyText";
import { usePosterExport } from "../usePosterExport";
import PosterActions from "./PosterActions";
import PosterFields from "./PosterFields";
import PosterNotices from "./PosterNotices";
import PosterPreview from "./PosterPreview";
import { usePoster } from "./usePoster";

export default function PosterScreen({ route }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isOnline = useIsOnline();
  const { request, changeRequest, query } = usePoster(route.params ?? {});
  const scrollRef = useRef(null);
  const poster = query.data;
  const exportActions = usePosterExport(poster);
  const isDisabled = !poster || !isOnline;

  function handleChange(fields) {
    changeRequest(fields);
    scrollRef.current.scrollTo({ y: 0 });
  }

  const footer = (
    <Row>
      <Button
        variant="secondary"
        icon="shuffle"
        label={t("posters.tryAnother")}
        isDisabled={isDisabled}
        onPress={() => handleChange({ variation: request.variation + 1 })}
      />
      <Button isFlexible {...exportActions.share} isDisabled={isDisabled} />
    </Row>
  );
  const preview = <PosterPreview scene={request.scene} query={query} />;
  const controls = (
    <ScrollBody ref={scrollRef}>
      {poster && <PosterNotices poster={poster} request={request} />}
      {!isWide && preview}
      <PosterActions poster={poster} exportActions={exportActions} isDisabled={isDisabled} />
      <PosterFields
        request={request}
        headline={request.headline || (poster?.headline ?? "")}
        onChange={handleChange}
      />
      {poster && (
        <Card>
          <CopyText text={poster.copy} />
        </Card>
      )}
    </ScrollBody>
  );

  return (
    <Screen title={t(`posters.scenes.${request.scene}.title`)} footer={footer}>
      <SplitView pane={controls}>{isWide ? preview : controls}</SplitView>
    </Screen>
  );
}
