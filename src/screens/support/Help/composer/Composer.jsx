import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Icon from "../../../../components/atoms/Icon/Icon";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import Row from "../../../../components/atoms/Row/Row";
import TextField from "../../../../components/atoms/TextField/TextField";
import FooterBar from "../../../../components/molecules/FooterBar/FooterBar";
import { useRegister } from "../../../../hooks/useRegister";
import { useChat } from "../../../../hooks/useSupport";
import { describeError } from "../../../../i18n/errorText";
import { updateChat } from "../../../../state/support/chats";
import { sendDraft } from "../../../../state/support/messages";
import { getPhotoUri } from "../photos";
import ComposerChips from "./ComposerChips";
import DraftAttachment from "./DraftAttachment";
import { GROWING_INPUT_PROPS } from "./growingInput";
import PhotoButton from "./PhotoButton";
import { useStyles } from "./styles";

export default function Composer() {
  const { t } = useTranslation();
  const register = useRegister();
  const styles = useStyles();
  const { draftText, draftPhoto, draftDetails } = useChat((chat) => chat);
  const [error, setError] = useState(null);

  function changeDraft(changes) {
    setError(null);
    updateChat(register, changes);
  }

  function handleChangeText(text) {
    changeDraft({ draftText: text });
    register.chatSync.reportTyping();
  }

  function handleSend() {
    try {
      sendDraft(register);
      setError(null);
    } catch (refusal) {
      setError(refusal);
    }
  }

  return (
    <FooterBar>
      <ComposerChips
        text={draftText}
        hasDetails={draftDetails !== null}
        onDetails={(details) => changeDraft({ draftDetails: details })}
      />
      {Boolean(draftPhoto || draftDetails) && (
        <Row isWrapping>
          {draftPhoto && (
            <DraftAttachment
              label={t("support.photo")}
              onRemove={() => changeDraft({ draftPhoto: null })}
            >
              <Image
                source={getPhotoUri(draftPhoto)}
                accessibilityLabel=""
                style={styles.thumbnail}
              />
            </DraftAttachment>
          )}
          {draftDetails && (
            <DraftAttachment
              label={t("deviceDetails.title")}
              onRemove={() => changeDraft({ draftDetails: null })}
            >
              <Icon name="phone-portrait-outline" size={18} color="brand" />
            </DraftAttachment>
          )}
        </Row>
      )}
      <Row align="flex-end" style={styles.inputRow}>
        <PhotoButton onPhoto={(photo) => changeDraft({ draftPhoto: photo })} onError={setError} />
        <TextField
          isFlexible
          {...GROWING_INPUT_PROPS}
          aria-label={t("support.placeholder")}
          placeholder={t("support.placeholder")}
          value={draftText}
          onChangeText={handleChangeText}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={t("support.send")}
          onPress={handleSend}
        />
      </Row>
      {error && (
        <AppText variant="caption" color="error" role="alert">
          {describeError(t, error)}
        </AppText>
      )}
    </FooterBar>
  );
}
