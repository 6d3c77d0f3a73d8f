import { useTranslation } from "react-i18next";

import Banner from "../../../components/molecules/Banner/Banner";
import SelectField from "../../../components/molecules/SelectField/SelectField";
import { useServices } from "../../../hooks/useApp";
import { useFormatters } from "../../../hooks/useFormatters";
import { useServerQuery } from "../../../hooks/useServerQuery";
import { describeError } from "../../../i18n/errorText";

/** A null `value` stands for the next holiday. */
export default function HolidayField({ value, ...props }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { formatDay } = useFormatters();
  const query = useServerQuery({ queryKey: ["holidays"], queryFn: api.posters.listHolidays });
  if (query.error && !query.data) {
    const action = { label: t("common.retry"), onPress: query.refetch };
    return <Banner tone="error" message={describeError(t, query.error)} action={action} />;
  }
  const options = (query.data ?? []).map(({ key, day }) => ({
    value: key,
    label: t(`posters.holidays.${key}`),
    subtitle: formatDay(day),
  }));
  return (
    <SelectField
      label={t("posters.holiday")}
      options={options}
      value={value ?? options[0]?.value}
      {...props}
    />
  );
}
