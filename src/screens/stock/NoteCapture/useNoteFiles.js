import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { AppError } from "../../../domain/errors";
import { useAction } from "../../../hooks/useAction";
import { listPickedAssets, useImagePicker } from "../../../hooks/useImagePicker";

// `server/awning/intakes/pages.py` enforces the same value.
const MAX_PAGE_COUNT = 5;

/** Holds the photos and PDF files of one delivery note. */
export function useNoteFiles() {
  const { takePhoto, choosePhotos } = useImagePicker();
  const [files, setFiles] = useState([]);

  const [addFiles] = useAction(async (pickFiles) => {
    const allFiles = [...files, ...(await pickFiles())];
    setFiles(allFiles.slice(0, MAX_PAGE_COUNT));
    if (allFiles.length > MAX_PAGE_COUNT) {
      throw new AppError("too_many_pages", `note exceeds maxPageCount=${MAX_PAGE_COUNT}`, {
        details: { maxPageCount: MAX_PAGE_COUNT },
      });
    }
  });
  const choosePdf = async () =>
    listPickedAssets(await getDocumentAsync({ type: "application/pdf" }));

  return {
    files,
    addFromCamera: () => addFiles(takePhoto),
    addFromGallery: () =>
      addFiles(() =>
        choosePhotos({ allowsMultipleSelection: true, selectionLimit: MAX_PAGE_COUNT }),
      ),
    addPdf: () => addFiles(choosePdf),
    removeFile: (file) => setFiles(files.filter((other) => other !== file)),
  };
}
