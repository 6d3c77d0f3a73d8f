import { useState } from "react";
import { useTranslation } from "react-i18next";

import ListRow from "../../../components/molecules/ListRow/ListRow";
import OptionSheet from "../../../components/molecules/OptionSheet/OptionSheet";
import { useApp, usePreferences } from "../../../hooks/useApp";

/** Shows the device preference `name`, and picks it from `values`. */
export default function PreferenceRow({ name, icon, values }) {
  const { t } = useTranslation();
  const { preferences } = useApp();
  const currentValue = usePreferences((state) => state[name]);
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}`);
  const getLabel = (value) => t(`settings.preferenceValues.${value}`);
  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        subtitle={getLabel(currentValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={values.map((value) => ({ value, label: getLabel(value) }))}
          value={currentValue}
          onChange={(value) => preferences.setState({ [name]: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
