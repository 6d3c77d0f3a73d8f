import ExpenseReport from "./expenses/ExpenseReport";
import FeasibilityForm from "./feasibility/FeasibilityForm";
import ForecastReport from "./Report/ForecastReport";
import MemberReport from "./Report/MemberReport";
import ProductReport from "./Report/ProductReport";
import ProfitReport from "./Report/ProfitReport";
import RankedReport from "./Report/RankedReport";
import TimeReport from "./Report/TimeReport";

function defineReport(section, icon, tone, Content, { hasRange = true } = {}) {
  return { section, icon: `${icon}-outline`, tone, Content, hasRange };
}

const NO_RANGE = { hasRange: false };

/** In menu order. `Content` takes the report's `name` and the `range` of `useReportRange`. */
export const REPORT_TYPES = {
  profit: defineReport("money", "trending-up", "success", ProfitReport),
  expense: defineReport("money", "wallet", "warning", ExpenseReport),
  forecast: defineReport("money", "flag", "brand", ForecastReport, NO_RANGE),
  feasibility: defineReport("money", "calculator", "info", FeasibilityForm, NO_RANGE),
  tax: defineReport("money", "document-text", "secondary", RankedReport),
  time: defineReport("sales", "bar-chart", "brand", TimeReport),
  product: defineReport("sales", "trophy", "warning", ProductReport),
  category: defineReport("sales", "grid", "info", RankedReport),
  tender: defineReport("sales", "card", "success", RankedReport),
  promotion: defineReport("sales", "pricetags", "error", RankedReport),
  stock: defineReport("store", "cube", "info", RankedReport, NO_RANGE),
  waste: defineReport("store", "trash", "warning", RankedReport),
  member: defineReport("store", "people", "brand", MemberReport),
  cashier: defineReport("store", "person", "success", RankedReport),
  staff: defineReport("store", "shield-checkmark", "error", RankedReport),
};
