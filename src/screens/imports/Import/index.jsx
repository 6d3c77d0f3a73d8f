import { useTranslation } from "react-i18next";

import AppText from "../../../components/atoms/AppText/AppText";
import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import IconTile from "../../../components/atoms/IconTile/IconTile";
import Stack from "../../../components/atoms/Stack/Stack";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import SkeletonList from "../../../components/molecules/SkeletonList/SkeletonList";
import { isConnectionError } from "../../../domain/errors";
import { useOpenTab } from "../../../hooks/useOpenTab";
import { usePermission } from "../../../hooks/useRegister";
import { describeError } from "../../../i18n/errorText";
import Screen from "../../shared/Screen";
import OnlineButton from "../OnlineButton";
import CountSummary from "./CountSummary";
import Preview from "./Preview";
import ProblemList from "./ProblemList";
import { useImport } from "./useImport";

const TIP_ICONS = { columns: "grid-outline", check: "eye-outline", repeat: "repeat-outline" };

export default function ImportScreen({ route }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isMemberImport = usePermission("manageStore") && route.params?.kind === "members";
  const kind = isMemberImport ? "members" : "products";
  const importer = useImport(kind);
  const { previewRequest, preview, result } = importer;
  const title = t(`imports.${kind}.title`);

  if (result) {
    const onPress = () => openTab(isMemberImport ? "Members" : "Products");
    return (
      <Screen title={title} footer={<Button label={t(`imports.${kind}.open`)} onPress={onPress} />}>
        <ScrollBody>
          <Heading icon="checkmark" tone="success" title={t("imports.finished")} />
          <CountSummary report={result} />
          <ProblemList report={result} />
        </ScrollBody>
      </Screen>
    );
  }

  if (preview) {
    const count = preview.report.newCount + preview.report.updatedCount;
    const footer = (
      <OnlineButton
        label={count > 0 ? t(`imports.${kind}.confirm`, { count }) : t("imports.nothingToImport")}
        isDisabled={count === 0}
        isBusy={importer.isBusy}
        onPress={importer.confirmImport}
      />
    );
    return (
      <Screen title={title} footer={footer}>
        <Preview
          {...preview}
          isBusy={importer.isBusy}
          onChooseFile={importer.chooseFile}
          onChangeOptions={importer.changeOptions}
        />
      </Screen>
    );
  }

  const footer = (
    <OnlineButton
      icon="folder-open-outline"
      label={t(previewRequest.isPending ? "imports.reading" : "imports.chooseFile")}
      isBusy={previewRequest.isPending}
      onPress={importer.chooseFile}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>
        {previewRequest.isPending ? (
          <SkeletonList padding="none" />
        ) : (
          <Introduction kind={kind} previewRequest={previewRequest} />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Introduction({ kind, previewRequest: { error, mutate, variables: asset } }) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={describeError(t, error)}
          action={
            isConnectionError(error) && { label: t("common.retry"), onPress: () => mutate(asset) }
          }
        />
      )}
      <Heading
        icon="document-text-outline"
        title={t(`imports.${kind}.heading`)}
        message={t(`imports.${kind}.message`)}
      />
      <Card isList>
        {Object.entries(TIP_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`imports.tips.${name}`)}
            subtitle={t(`imports.${kind}.tips.${name}`)}
          />
        ))}
      </Card>
    </>
  );
}

function Heading({ icon, tone, title, message }) {
  return (
    <Stack align="center" gap="sm" padding="lg">
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="title" align="center">
        {title}
      </AppText>
      {message && (
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      )}
    </Stack>
  );
}
