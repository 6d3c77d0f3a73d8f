// NetInfo prefers `navigator.connection` in Chromium, which misses some online and offline events.
export const network = {
  subscribe(listener) {
    const handleChange = () => listener(navigator.onLine);
    const eventNames = ["online", "offline"];
    eventNames.forEach((name) => window.addEventListener(name, handleChange));
    handleChange();
    return () => eventNames.forEach((name) => window.removeEventListener(name, handleChange));
  },
};
