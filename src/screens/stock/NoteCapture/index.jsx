import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Chip from "../../../components/atoms/Chip/Chip";
import IconButton from "../../../components/atoms/IconButton/IconButton";
import ProgressBar from "../../../components/atoms/ProgressBar/ProgressBar";
import Row from "../../../components/atoms/Row/Row";
import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useIsOnline } from "../../../hooks/useRegister";
import { describeError } from "../../../i18n/errorText";
import Screen from "../../shared/Screen";
import { useStyles } from "../styles";
import { useNoteFiles } from "./useNoteFiles";

export default function NoteCaptureScreen({ navigation }) {
  const { t } = useTranslation();
  const { ai } = useServices();
  const isOnline = useIsOnline();
  const { files, addFromCamera, addFromGallery, addPdf, removeFile } = useNoteFiles();
  const leaveScreen = useDiscardGuard(files.length > 0);
  const [progress, setProgress] = useState(0);
  const [error, setError] = useState(null);

  const [handleUpload, isUploading] = useAction(async () => {
    setProgress(0);
    setError(null);
    try {
      const intake = await ai.recogniseNote(files, setProgress);
      leaveScreen(() => navigation.replace("IntakeReview", { intakeId: intake.id }));
    } catch (uploadError) {
      setError(uploadError);
    }
  });

  const cameraSource = { icon: "camera-outline", label: t("photos.take"), onPress: addFromCamera };
  const otherSources = [
    { icon: "images-outline", label: t("photos.choose"), onPress: addFromGallery },
    { icon: "document-outline", label: t("capture.choosePdf"), onPress: addPdf },
  ];
  if (files.length === 0) {
    return (
      <Screen footer={<Button {...cameraSource} />}>
        <EmptyState icon="scan-outline" title={t("capture.title")} message={t("capture.tips")}>
          <Row isWrapping justify="center">
            {otherSources.map((source) => (
              <Chip key={source.label} {...source} />
            ))}
          </Row>
        </EmptyState>
      </Screen>
    );
  }

  const uploadLabel = t("capture.uploading", { percent: Math.round(progress * 100) });
  const idleLabel = t(isOnline ? "capture.read" : "common.needsInternet");
  const footer = (
    <>
      {isUploading && <ProgressBar progress={progress} label={uploadLabel} />}
      <Button
        label={isUploading ? uploadLabel : idleLabel}
        isBusy={isUploading}
        isDisabled={!isOnline}
        onPress={handleUpload}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollBody>
        {error && (
          <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />
        )}
        <Card isList>
          {files.map((file, index) => (
            <FileRow
              key={index}
              file={file}
              number={index + 1}
              isLocked={isUploading}
              onRemove={() => removeFile(file)}
            />
          ))}
        </Card>
        <Section title={t("capture.morePages")}>
          <Card isList>
            {[cameraSource, ...otherSources].map(({ label, ...source }) => (
              <ListRow key={label} hasChevron title={label} isDisabled={isUploading} {...source} />
            ))}
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

function FileRow({ file, number, isLocked, onRemove }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPdf = file.mimeType === "application/pdf";
  const name = isPdf ? file.name : t("capture.page", { number });
  return (
    <ListRow
      icon="document-outline"
      leading={
        isPdf ? null : (
          <Image source={{ uri: file.uri }} accessibilityLabel="" style={styles.pageThumbnail} />
        )
      }
      title={name}
      trailing={
        <IconButton
          icon="trash-outline"
          color="error"
          label={t("capture.remove", { name })}
          isDisabled={isLocked}
          onPress={onRemove}
        />
      }
    />
  );
}
