/** Section name -> the screens that it links to. A role sees only the screens it may open. */
export const SECTIONS = {
  selling: [
    { routeName: "PaymentSettings", icon: "card-outline", tone: "brand" },
    { routeName: "LoyaltySettings", icon: "star-outline", tone: "warning" },
  ],
  device: [
    { routeName: "Hardware", icon: "print-outline", tone: "success" },
    { routeName: "Sync", icon: "cloud-done-outline", tone: "info" },
  ],
  support: [{ routeName: "Help", icon: "help-buoy-outline", tone: "error" }],
};
