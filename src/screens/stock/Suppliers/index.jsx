import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import CardList from "../../../components/molecules/CardList/CardList";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import Toolbar from "../../../components/molecules/Toolbar/Toolbar";
import Screen from "../../shared/Screen";
import ReadableColumn from "../parts/ReadableColumn";
import SupplierFormSheet from "./SupplierFormSheet";
import { useSuppliers } from "./useSuppliers";

export default function SuppliersScreen() {
  const { t } = useTranslation();
  const suppliers = useSuppliers();
  const [sheet, setSheet] = useState(null);
  const renderRow = (supplier) => (
    <ListRow
      hasChevron
      icon="storefront-outline"
      title={supplier.name}
      subtitle={[supplier.phone, supplier.note].filter(Boolean).join("\n")}
      onPress={() => setSheet({ supplier })}
    />
  );
  return (
    <Screen footer={<Button icon="add" label={t("suppliers.add")} onPress={() => setSheet({})} />}>
      <ReadableColumn>
        <Toolbar />
        {suppliers.length === 0 ? (
          <EmptyState
            icon="storefront-outline"
            title={t("suppliers.emptyTitle")}
            message={t("suppliers.emptyMessage")}
          />
        ) : (
          <CardList items={suppliers} renderRow={renderRow} />
        )}
      </ReadableColumn>
      {sheet && <SupplierFormSheet supplier={sheet.supplier} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
