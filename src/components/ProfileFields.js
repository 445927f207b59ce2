import { useTranslation } from "react-i18next";
import { ARMS } from "../../rules/profile";
import SegmentedControl from "./SegmentedControl";
import TextField from "./TextField";

/** The name and bowling arm. `profile` is `{ displayName, bowlingArm }`; `onChange` gets the whole of it. */
export default function ProfileFields({ profile, onChange, nameError }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t("account.name")}
        value={profile.displayName}
        onChangeText={(displayName) => onChange({ ...profile, displayName })}
        error={nameError}
        autoComplete="name"
        autoCapitalize="words"
      />
      <SegmentedControl
        label={t("account.arm")}
        options={ARMS.map((value) => ({ value, label: t(`account.arms.${value}`) }))}
        value={profile.bowlingArm}
        onChange={(bowlingArm) => onChange({ ...profile, bowlingArm })}
      />
    </>
  );
}
