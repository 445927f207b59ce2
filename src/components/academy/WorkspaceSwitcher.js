import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useRefetchOnFocus } from "../../api/useRefetchOnFocus";
import { chooseBowler, chooseWorkspace, memberName, useChosenWorkspace, useWorkspaces } from "../../state/workspaces";
import Chooser from "./Chooser";

/** The workspace switcher and, for an academy's owner, the member picker. `oneBowler` leaves out "Everyone". */
export default function WorkspaceSwitcher({ oneBowler }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWorkspaces();
  const { academy, bowler, bowlers, known } = useChosenWorkspace();
  useRefetchOnFocus(query);
  if (!known) return null;

  const workspaces = [
    { value: null, icon: "lock-closed", title: t("academy.personal"), subtitle: t("academy.personalText") },
    ...(query.data?.academies ?? []).map(({ id, name, role }) => ({
      value: id,
      icon: "people",
      title: name,
      subtitle: t(`academy.roles.${role}`),
    })),
  ];
  const people = [
    ...(oneBowler ? [] : [{ value: null, icon: "people", title: t("academy.everyone") }]),
    ...bowlers.map((member, position) => ({
      value: member.userId,
      icon: "person",
      title: position === 0 ? t("academy.me") : memberName(member),
      subtitle: member.displayName && member.invitedEmail,
    })),
  ];

  return (
    <View className="flex-row gap-2">
      <Chooser
        label={t("academy.workspace")}
        options={workspaces}
        value={academy?.id ?? null}
        onChange={chooseWorkspace}
        extra={{ icon: "add", title: t("academy.manage"), onPress: () => navigation.navigate("Academies") }}
      />
      {bowlers.length > 0 && (
        <Chooser
          label={t("academy.bowler")}
          options={people}
          value={bowler?.userId ?? people[0].value}
          onChange={chooseBowler}
        />
      )}
    </View>
  );
}
