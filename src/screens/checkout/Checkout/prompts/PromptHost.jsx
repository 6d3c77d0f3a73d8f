import { useScanState } from "../../../../hooks/useRegister";
import { useRegisterAction } from "../../../../hooks/useRegisterAction";
import { addSelection, closePrompt } from "../../../../state/scanning";
import VariantSheet from "../../../shared/VariantSheet";
import CustomAmountSheet from "./CustomAmountSheet";
import PriceSheet from "./PriceSheet";
import QuickAddSheet from "./QuickAddSheet";
import WeighSheet from "./WeighSheet";

/** Shows the sheet of the oldest queued prompt. */
export default function PromptHost() {
  const prompt = useScanState((scans) => scans.prompts[0]);
  const sellSelection = useRegisterAction(addSelection);
  const handleClose = useRegisterAction(closePrompt);
  if (!prompt) return null;
  const { id, selection } = prompt;

  function handleAnswer(answer) {
    handleClose();
    sellSelection({ ...selection, ...answer });
  }

  switch (prompt.type) {
    case "variant":
      return (
        <VariantSheet
          key={id}
          product={selection.product}
          onSelect={(variant) => handleAnswer({ variant })}
          onClose={handleClose}
        />
      );
    case "weight":
      return (
        <WeighSheet key={id} selection={selection} onAnswer={handleAnswer} onClose={handleClose} />
      );
    case "price":
      return (
        <PriceSheet key={id} selection={selection} onAnswer={handleAnswer} onClose={handleClose} />
      );
    case "customAmount":
      return <CustomAmountSheet key={id} onClose={handleClose} />;
    default:
      return <QuickAddSheet key={id} prompt={prompt} onClose={handleClose} />;
  }
}
