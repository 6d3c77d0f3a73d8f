/** Runs `actionsByKey[key]` for a key pressed outside a field. Escape leaves a field. */
export function addShortcuts(actionsByKey) {
  document.addEventListener("keydown", (event) => {
    if (event.target.matches("input, textarea, select")) {
      if (event.key === "Escape" && !event.isComposing) event.target.blur();
      return;
    }
    const action = actionsByKey[event.key];
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  });
}

export function focusElement(id) {
  document.getElementById(id).focus();
}
