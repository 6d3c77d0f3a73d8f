export const DEVICE_APPEARANCES = {
  receipt: { icon: "print-outline", tone: "brand" },
  label: { icon: "pricetag-outline", tone: "success" },
  scale: { icon: "scale-outline", tone: "info" },
};
