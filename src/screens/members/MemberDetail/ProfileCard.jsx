import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Avatar from "../../../components/atoms/Avatar/Avatar";
import Card from "../../../components/atoms/Card/Card";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import Pill from "../../../components/atoms/Pill/Pill";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import Row from "../../../components/atoms/Row/Row";
import Stack from "../../../components/atoms/Stack/Stack";
import { getMemberLevels } from "../../../domain/members";
import { formatPhone } from "../../../domain/phones";
import { useFormatters } from "../../../hooks/useFormatters";
import { useCollection, useStoreSettings } from "../../../hooks/useRegister";
import LevelPill from "../LevelPill";
import MemberFormSheet from "../MemberFormSheet";

export default function ProfileCard({ member }) {
  const { t } = useTranslation();
  const { country } = useStoreSettings();
  const { formatMoney, formatDay } = useFormatters();
  const { nextLevel } = getMemberLevels(member, useCollection("memberLevels"));
  const [isEditing, setIsEditing] = useState(false);
  const progressText =
    nextLevel &&
    t("members.toNextLevel", {
      amount: formatMoney(nextLevel.minSpend - member.lifetimeSpend),
      level: nextLevel.name,
    });

  return (
    <Card>
      <Row gap="md" align="flex-start">
        <Avatar name={member.name} size={56} />
        <Stack isFlexible gap="xxs">
          <AppText variant="title">{member.name}</AppText>
          <AppText color="secondary">{formatPhone(member.phone, country)}</AppText>
          <Row isWrapping gap="xs">
            <LevelPill member={member} />
            {member.birthday && (
              <Pill
                tone="error"
                icon="gift"
                label={formatDay(member.birthday, { month: "short", day: "numeric" })}
              />
            )}
          </Row>
        </Stack>
        <IconButton
          variant="secondary"
          icon="create-outline"
          label={t("members.editMember")}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {nextLevel && (
        <Stack gap="xs">
          <ProgressBar label={progressText} progress={member.lifetimeSpend / nextLevel.minSpend} />
          <AppText variant="caption" color="secondary">
            {progressText}
          </AppText>
        </Stack>
      )}
      {isEditing && <MemberFormSheet member={member} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
