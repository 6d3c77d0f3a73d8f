/** Returns "done", "skipped" or "pending" for each step, in display order. */
export function buildChecklist({ hasProduct, devices, skippedSteps }) {
  function getStepState(step, isDone) {
    if (isDone) return "done";
    return skippedSteps[step] ? "skipped" : "pending";
  }
  return {
    product: getStepState("product", hasProduct),
    printer: getStepState("printer", devices.receipt ?? devices.label),
    scale: getStepState("scale", devices.scale),
  };
}

export function selectHasProduct({ records }) {
  return records.products.size > 0;
}

export function getChecklist(register) {
  return buildChecklist({
    hasProduct: selectHasProduct(register.data.getState()),
    devices: register.app.devices.getState(),
    skippedSteps: register.support.skippedSteps.getState(),
  });
}

export function setStepSkipped(register, step, isSkipped) {
  register.support.skippedSteps.setState({ [step]: isSkipped });
  register.chatSync.requestSync();
}
