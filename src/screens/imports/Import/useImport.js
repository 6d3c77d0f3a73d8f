import { useMutation } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";

import { AppError } from "../../../domain/errors";
import { useAction } from "../../../hooks/useAction";
import { useServices } from "../../../hooks/useApp";
import { useRegister } from "../../../hooks/useRegister";

// `server/awning/limits.py` enforces the same value.
const MAX_IMPORT_MEGABYTES = 20;

/**
 * The steps of an import. The server keeps nothing between them: each request carries the file
 * and `options`, which are the user's choice of columns, decimal separator and date order.
 */
export function useImport(kind) {
  const { api } = useServices();
  const { engine } = useRegister();
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);

  async function loadPreview(asset, options) {
    if (asset.size > MAX_IMPORT_MEGABYTES * 2 ** 20) {
      const details = { maxMegabytes: MAX_IMPORT_MEGABYTES };
      throw new AppError("body_too_large", `size=${asset.size} exceeds the limit`, { details });
    }
    const report = await api.imports.previewImport(asset, { kind, ...options });
    setPreview({ asset, options, report });
  }

  const previewRequest = useMutation({ mutationFn: (asset) => loadPreview(asset, {}), gcTime: 0 });
  const [chooseFile] = useAction(async () => {
    // Android reports many different types for a CSV file, so the server checks the format.
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return;
    setPreview(null);
    previewRequest.mutate(assets[0]);
  });
  const [changeOptions, isRefreshing] = useAction((changes) =>
    loadPreview(preview.asset, { ...preview.options, ...changes }),
  );
  const [confirmImport, isImporting] = useAction(async () => {
    setResult(await api.imports.runImport(preview.asset, { kind, ...preview.options }));
    engine.requestSync();
  });

  const isBusy = isRefreshing || isImporting;
  return { previewRequest, preview, result, isBusy, chooseFile, changeOptions, confirmImport };
}
