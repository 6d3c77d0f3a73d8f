import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Screen from "../../shared/Screen";
import GuidesScreen from "../Guides";
import { useAskAction } from "../useAskAction";
import { useGuides } from "../useGuides";
import { useScreenLinks } from "../useScreenLinks";

export default function GuideScreen({ route }) {
  const { t } = useTranslation();
  const guide = useGuides().find(({ id }) => id === route.params?.guideId);
  const { canOpenScreen, openScreen } = useScreenLinks();
  const askAction = useAskAction();
  if (!guide) return <GuidesScreen />;

  const { screenId } = guide;
  const footer = canOpenScreen(screenId) && (
    <Button label={t(`support.screens.${screenId}`)} onPress={() => openScreen(screenId)} />
  );

  return (
    <Screen footer={footer}>
      <ScrollBody>
        <Row gap="md">
          <IconTile icon={guide.icon} tone={guide.tone} size={56} />
          <Stack isFlexible gap="xxs">
            <AppText variant="title" role="heading" aria-level={2}>
              {guide.title}
            </AppText>
            <AppText color="secondary">{guide.summary}</AppText>
          </Stack>
        </Row>
        <Card gap="lg">
          {guide.steps.map((step, index) => (
            <Row key={step} gap="md" align="flex-start">
              <IconTile isRound size={26} text={String(index + 1)} />
              <AppText isFlexible>{step}</AppText>
            </Row>
          ))}
        </Card>
        <Banner tone="info" icon="bulb-outline" message={guide.tip} />
        <Button variant="plain" isCompact {...askAction} />
      </ScrollBody>
    </Screen>
  );
}
