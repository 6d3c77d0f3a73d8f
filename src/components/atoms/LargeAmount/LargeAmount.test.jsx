import { render, screen } from "@testing-library/react-native";

import LargeAmount from "./LargeAmount";

test.each([
  ["$26.60", 44],
  ["$1,234,610.89", 30],
  ["$1,000,000,000.00", 24],
])("shows %s at font size %i", (amount, fontSize) => {
  render(<LargeAmount amount={amount} />);

  expect(screen.getByText(amount)).toHaveStyle({ fontSize });
});
