import { useState } from "react";
import { useTranslation } from "react-i18next";

import Card from "../../../components/atoms/Card/Card";
import Pill from "../../../components/atoms/Pill/Pill";
import Banner from "../../../components/molecules/Banner/Banner";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Sheet from "../../../components/molecules/Sheet/Sheet";
import NotePages from "./NotePages";

/** The card that opens the note's photo. `problemCount` is given during review. */
export default function NoteSummary({ note, lineCount, problemCount }) {
  const { t } = useTranslation();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const status =
    problemCount > 0 ? (
      <Pill tone="warning" label={t("intakes.toCheck", { count: problemCount })} />
    ) : (
      <Pill tone="success" label={t("intakes.ready")} />
    );
  return (
    <>
      <Card isList>
        <ListRow
          icon="document-text-outline"
          title={t("intakes.note")}
          subtitle={`${t("intakes.lineCount", { count: lineCount })} · ${t("intakes.seePhoto")}`}
          badge={problemCount !== undefined && status}
          onPress={() => setIsPhotoOpen(true)}
        />
      </Card>
      {note.status === "review" &&
        note.unreadPageNumbers.map((number) => (
          <Banner
            key={number}
            icon="alert-circle-outline"
            message={t("intakes.unreadPage", { number })}
          />
        ))}
      {isPhotoOpen && (
        <Sheet isTall title={t("intakes.note")} onClose={() => setIsPhotoOpen(false)}>
          <NotePages imageIds={note.imageIds} />
        </Sheet>
      )}
    </>
  );
}
