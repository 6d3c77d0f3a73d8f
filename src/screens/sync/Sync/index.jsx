import { useTranslation } from "react-i18next";

import Button from "../../../components/atoms/Button/Button";
import Card from "../../../components/atoms/Card/Card";
import Banner from "../../../components/molecules/Banner/Banner";
import EmptyState from "../../../components/molecules/EmptyState/EmptyState";
import ListRow from "../../../components/molecules/ListRow/ListRow";
import ScrollBody from "../../../components/molecules/ScrollBody/ScrollBody";
import Section from "../../../components/molecules/Section/Section";
import { isConnectionError } from "../../../domain/errors";
import { useFormatters } from "../../../hooks/useFormatters";
import { useRegister, useSyncData, useSyncStatus } from "../../../hooks/useRegister";
import { useAttentionItems, useSyncSummary } from "../../../hooks/useSyncSummary";
import { describeError } from "../../../i18n/errorText";
import Screen from "../../shared/Screen";
import AttentionList from "./AttentionList";
import { describeOperation } from "./operationText";

const MAX_LISTED_OPERATIONS = 20;

export default function SyncScreen() {
  const { t } = useTranslation();
  const { engine, getSession } = useRegister();
  const formatters = useFormatters();
  const { icon, tone, label } = useSyncSummary();
  const { isSyncing, error } = useSyncStatus((status) => status);
  const outbox = useSyncData((data) => data.outbox);
  const lastSyncedAt = useSyncData((data) => data.lastSyncedAt);
  const { rejections, flags } = useAttentionItems();
  const needsAttention = rejections.length + flags.length > 0;
  const unlistedCount = outbox.length - MAX_LISTED_OPERATIONS;

  return (
    <Screen
      footer={
        <Button
          icon="sync"
          label={t("sync.syncNow")}
          isBusy={isSyncing}
          onPress={engine.requestSync}
        />
      }
    >
      <ScrollBody>
        <Card isList>
          <ListRow
            icon={icon}
            tone={tone}
            title={label}
            subtitle={t("sync.lastSynced", { time: formatters.formatDateTime(lastSyncedAt) })}
          />
          <ListRow
            icon="phone-portrait-outline"
            tone="info"
            title={t("sync.register", { number: getSession().registerNumber })}
            subtitle={t("sync.registerHint")}
          />
        </Card>
        {error && !isConnectionError(error) && (
          <Banner tone="error" icon="alert-circle-outline" message={describeError(t, error)} />
        )}
        {needsAttention && <AttentionList rejections={rejections} flags={flags} />}
        {outbox.length > 0 && (
          <Section title={t("sync.waitingTitle")}>
            <Card isList>
              {outbox.slice(0, MAX_LISTED_OPERATIONS).map((operation) => (
                <ListRow
                  key={operation.id}
                  icon="cloud-upload-outline"
                  tone="warning"
                  title={describeOperation(t, formatters, operation)}
                  subtitle={formatters.formatDateTime(operation.occurredAt)}
                />
              ))}
              {unlistedCount > 0 && <ListRow title={t("sync.andMore", { count: unlistedCount })} />}
            </Card>
          </Section>
        )}
        {!needsAttention && outbox.length === 0 && (
          <EmptyState
            icon="checkmark-done"
            tone="success"
            title={t("sync.clearTitle")}
            message={t("sync.clearMessage")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
