import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "../../../../components/atoms/AppText/AppText";
import { useFormatters } from "../../../../hooks/useFormatters";
import { GUIDES } from "../../links";
import { useScreenLinks } from "../../useScreenLinks";
import BubbleLink from "./BubbleLink";
import { useStyles } from "./styles";

export default function ReplyBubble({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { canOpenScreen, openScreen } = useScreenLinks();
  const styles = useStyles();
  const { agentName, text, guideId, screenId, createdAt } = message;
  const guide = GUIDES[guideId];
  const hasUnusableLink = Boolean((guideId && !guide) || (screenId && !canOpenScreen(screenId)));

  return (
    <View style={[styles.bubble, styles.replyBubble]}>
      <AppText variant="micro" color="secondary">
        {t("support.byline", { name: agentName, time: formatTime(createdAt) })}
      </AppText>
      {Boolean(text) && <AppText selectable>{text}</AppText>}
      {guide && (
        <BubbleLink
          icon={guide.icon}
          label={t(`guides.${guideId}.title`)}
          onPress={() => navigation.navigate("Guide", { guideId })}
        />
      )}
      {canOpenScreen(screenId) && (
        <BubbleLink
          icon="open-outline"
          label={t(`support.screens.${screenId}`)}
          onPress={() => openScreen(screenId)}
        />
      )}
      {hasUnusableLink && (
        <AppText variant="caption" color="secondary">
          {t("support.unusableLink")}
        </AppText>
      )}
    </View>
  );
}
