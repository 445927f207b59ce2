import { useTranslation } from "react-i18next";
import MemberList from "../components/academy/MemberList";
import OneFieldForm from "../components/academy/OneFieldForm";
import { useRemoval } from "../components/academy/useRemoval";
import AppText from "../components/AppText";
import Button from "../components/Button";
import EmptyState from "../components/EmptyState";
import GlassCard from "../components/GlassCard";
import ListRow from "../components/ListRow";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import { useUser } from "../state/account";
import { showToast } from "../state/prompts";
import { useWorkspaces } from "../state/workspaces";

function AsOwner({ academy, onGone }) {
  const { t } = useTranslation();
  const close = useRemoval({ kind: "close", name: academy.name, path: `/${academy.id}`, onSuccess: onGone });
  return (
    <>
      <OneFieldForm
        path={`/${academy.id}/invites`}
        field="email"
        label={t("academy.inviteEmail")}
        hint={t("academy.inviteHint")}
        action={t("academy.invite")}
        errorTexts={{ invalid_request: t("account.emailInvalid"), rate_limited: t("academy.tooMany") }}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onDone={({ invitedEmail }) => showToast(t("academy.inviteSent", { email: invitedEmail }))}
      />
      <MemberList academy={academy} />
      <Button variant="plain" {...close} />
    </>
  );
}

function AsMember({ academy, onGone }) {
  const { t } = useTranslation();
  const path = `/${academy.id}/members/${useUser().id}`;
  const leave = useRemoval({ kind: "leave", name: academy.name, path, onSuccess: onGone });
  return (
    <>
      <GlassCard>
        {academy.ownerName && <ListRow icon="person" title={academy.ownerName} subtitle={t("academy.owner")} />}
        <AppText>{t("academy.memberText")}</AppText>
      </GlassCard>
      <Button variant="tinted" {...leave} />
    </>
  );
}

/** One academy, `route.params.id`: its members for the owner, and the way out for a member. */
export default function WorkspaceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const workspaces = useWorkspaces();
  const academy = workspaces.data?.academies.find(({ id }) => id === route.params.id);
  const Body = academy?.role === "owner" ? AsOwner : AsMember;
  return (
    <Screen title={academy?.name ?? t("academy.workspace")} onRefresh={workspaces.refetch}>
      <QueryState query={workspaces}>
        {() =>
          academy ? (
            <Body academy={academy} onGone={navigation.goBack} />
          ) : (
            <EmptyState
              icon="people"
              title={t("academy.gone")}
              action={{ label: t("common.back"), onPress: navigation.goBack }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
