import { Buffer } from "buffer";
import { useTranslation } from "react-i18next";

import { saveToPhotos } from "../../hardware/files/saveToPhotos";
import { shareFile } from "../../hardware/files/shareFile";
import { useAction } from "../../hooks/useAction";
import { useNotices, useServices } from "../../hooks/useApp";

const PRINT_CSS = `
  @page { size: A4; margin: 0 }
  html, body { height: 100%; margin: 0 }
  img { display: block; width: 100%; height: 100%; object-fit: contain }`;

function buildPrintHtml(content) {
  const source = `data:image/jpeg;base64,${Buffer.from(content).toString("base64")}`;
  return `<!DOCTYPE html><style>${PRINT_CSS}</style><img alt="" src="${source}">`;
}

/** Returns the `share`, `download` and `print` actions of `poster`, as props of a button. */
export function usePosterExport(poster) {
  const { t } = useTranslation();
  const { api, documents } = useServices();
  const { showToast } = useNotices();
  const downloadContent = () => api.posters.downloadPoster(poster);
  const getFileName = () => `poster-${poster.id.slice(0, 8)}.jpg`;

  const [handleShare, isSharing] = useAction(async () =>
    shareFile(getFileName(), await downloadContent()),
  );
  const [handleDownload, isDownloading] = useAction(async () => {
    await saveToPhotos(getFileName(), await downloadContent());
    showToast(t("posters.downloaded"));
  });
  const [handlePrint, isPrinting] = useAction(async () =>
    documents.printHtml(buildPrintHtml(await downloadContent())),
  );

  const buildAction = (name, onPress, isBusy) => ({
    icon: `${name}-outline`,
    label: t(`posters.${name}`),
    onPress,
    isBusy,
  });
  return {
    share: buildAction("share", handleShare, isSharing),
    download: buildAction("download", handleDownload, isDownloading),
    print: buildAction("print", handlePrint, isPrinting),
  };
}
