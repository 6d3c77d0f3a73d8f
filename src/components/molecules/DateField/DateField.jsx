import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useTheme } from "../../../theme";
import Button from "../../atoms/Button/Button";
import PickerField from "../../atoms/PickerField/PickerField";
import Sheet from "../Sheet/Sheet";

const MODES = {
  date: {
    pattern: "yyyy-MM-dd",
    icon: "calendar-outline",
    format: { year: "numeric", month: "short", day: "numeric" },
  },
  time: { pattern: "HH:mm", icon: "time-outline", format: { hour: "numeric", minute: "2-digit" } },
};

/** The platform's picker. `value` is "yyyy-MM-dd", or "HH:mm" with `mode="time"`, or empty. */
export default function DateField({ label, mode = "date", value, onChange, ...props }) {
  const { t, i18n } = useTranslation();
  const { isDark } = useTheme();
  const [draftDate, setDraftDate] = useState(null);
  const { pattern, icon, format } = MODES[mode];
  const getDate = () => (value ? parse(value, pattern, new Date()) : new Date());

  function commitDate(date) {
    setDraftDate(null);
    onChange(lightFormat(date, pattern));
  }

  function handleOpen() {
    if (Platform.OS !== "android") return setDraftDate(getDate());
    const onValueChange = (_event, date) => commitDate(date);
    return DateTimePickerAndroid.open({ mode, value: getDate(), onValueChange });
  }

  return (
    <>
      <PickerField
        label={label}
        icon={icon}
        text={value && new Intl.DateTimeFormat(i18n.language, format).format(getDate())}
        placeholder={t("common.choose")}
        onPress={handleOpen}
        {...props}
      />
      {draftDate && (
        <Sheet
          title={label}
          onClose={() => setDraftDate(null)}
          footer={<Button label={t("common.done")} onPress={() => commitDate(draftDate)} />}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            locale={i18n.language}
            themeVariant={isDark ? "dark" : "light"}
            value={draftDate}
            onValueChange={(_event, date) => setDraftDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
