import { useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../../../components/atoms/AppText/AppText";
import Button from "../../../../components/atoms/Button/Button";
import Card from "../../../../components/atoms/Card/Card";
import IconButton from "../../../../components/atoms/IconButton/IconButton";
import Row from "../../../../components/atoms/Row/Row";
import TextField from "../../../../components/atoms/TextField/TextField";
import { useAction } from "../../../../hooks/useAction";
import { useRegister } from "../../../../hooks/useRegister";
import { sendRating } from "../../../../state/support/messages";

const RATINGS = [1, 2, 3, 4, 5];

export default function RatingCard() {
  const { t } = useTranslation();
  const register = useRegister();
  const [rating, setRating] = useState(0);
  const [comment, setComment] = useState("");
  const [handleSend] = useAction(() => sendRating(register, rating, comment));

  return (
    <Card gap="sm">
      <AppText variant="strong" align="center">
        {t("support.rateTitle")}
      </AppText>
      <Row gap="none" justify="center" role="radiogroup" aria-label={t("support.rateTitle")}>
        {RATINGS.map((count) => (
          <IconButton
            key={count}
            role="radio"
            aria-checked={count === rating}
            icon={count <= rating ? "star" : "star-outline"}
            size={30}
            label={t("support.stars", { count })}
            onPress={() => setRating(count)}
          />
        ))}
      </Row>
      {rating > 0 && (
        <>
          <TextField label={t("support.comment")} value={comment} onChangeText={setComment} />
          <Button isCompact label={t("support.sendRating")} onPress={handleSend} />
        </>
      )}
    </Card>
  );
}
