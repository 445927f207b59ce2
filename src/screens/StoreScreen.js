import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { PRO_FULL_PER_PERIOD, whoPays, whyUnpaid } from "../../rules/payment";
import { serverConfigQuery } from "../api/serverConfig";
import { billing } from "../billing";
import Button from "../components/Button";
import Notice from "../components/Notice";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import BalanceCard from "../components/store/BalanceCard";
import Offers from "../components/store/Offers";
import { errorText } from "../i18n/errorText";
import { refreshUser, useUser } from "../state/account";
import { resendReceipts, useReceipts } from "../state/receipts";
import { formatDate } from "../utils/dates";

const BLOCKED_REASONS = ["payment_required", "pro_limit_reached"];

function WhyBlocked({ user }) {
  const { t } = useTranslation();
  if (whoPays("full", user)) return <Notice tone="good" text={t("store.unblocked")} />;
  const { periodEnd } = user.entitlement;
  const words = { max: PRO_FULL_PER_PERIOD, date: periodEnd && formatDate(periodEnd) };
  return <Notice tone="warning" text={t(`store.blocked.${whyUnpaid("full", user)}`, words)} />;
}

function WaitingReceipts() {
  const { t } = useTranslation();
  const delay = useReceipts((receipts) => receipts.delay);
  if (!delay) return null;
  return (
    <Notice tone="warning" title={t("store.waiting")} text={errorText(delay)}>
      <Button variant="tinted" tone="warning" label={t("common.retry")} onPress={resendReceipts} />
    </Notice>
  );
}

/** `route.params.reason` is the code of the 402 that sent the user here, if one did. */
export default function StoreScreen({ route, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const config = useQuery(serverConfigQuery);
  const pretend = billing.store === "local";
  const sentHere = BLOCKED_REASONS.includes(route.params?.reason);
  const goOn = sentHere && whoPays("full", user) && <Button label={t("common.continue")} onPress={navigation.goBack} />;
  useEffect(() => void refreshUser(), []);

  return (
    <Screen title={t("store.title")} onRefresh={refreshUser} footer={goOn}>
      {sentHere && <WhyBlocked user={user} />}
      <WaitingReceipts />
      <BalanceCard user={user} />
      <QueryState query={config}>
        {({ local }) =>
          pretend && !local ? (
            <Notice title={t("store.unavailable")} text={t("store.unavailableText")} />
          ) : (
            <>
              {pretend && <Notice text={t("store.local")} />}
              <Offers />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
