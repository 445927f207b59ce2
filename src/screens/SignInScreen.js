import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useServerConfig } from "../api/serverConfig";
import { offeredProviders } from "../api/socialSignIn";
import AppText from "../components/AppText";
import DeliveryArt from "../components/art/DeliveryArt";
import GlassCard from "../components/GlassCard";
import NightCard from "../components/NightCard";
import Notice from "../components/Notice";
import Screen from "../components/Screen";
import SegmentedControl from "../components/SegmentedControl";
import CodeForm from "../components/signIn/CodeForm";
import EmailForm from "../components/signIn/EmailForm";
import ProviderButton from "../components/signIn/ProviderButton";
import { LANGUAGES } from "../i18n";
import { setAppLanguage, useAccount } from "../state/account";

export default function SignInScreen() {
  const { t, i18n } = useTranslation();
  const { height } = useWindowDimensions();
  const config = useServerConfig();
  const expiredEmail = useAccount((account) => account.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? "");
  const [codeSent, setCodeSent] = useState(false);

  return (
    <Screen className="max-w-[480px] justify-center pt-4">
      <NightCard className="gap-2 p-5">
        <DeliveryArt height={Math.min(height * 0.22, 240)} />
        <AppText role="heading" variant="figure" className="text-center text-white">
          {t("account.headline")}
        </AppText>
        <AppText className="text-center text-night-text">{t("account.pitch")}</AppText>
      </NightCard>
      <GlassCard>
        {expiredEmail !== null && <Notice tone="warning" text={t("account.expired")} />}
        {codeSent ? (
          <CodeForm email={email.trim()} local={config?.local} onChangeEmail={() => setCodeSent(false)} />
        ) : (
          <>
            <EmailForm email={email} onChange={setEmail} onSent={() => setCodeSent(true)} />
            {offeredProviders(config).map((provider) => (
              <ProviderButton key={provider.id} provider={provider} />
            ))}
          </>
        )}
      </GlassCard>
      <SegmentedControl
        hideLabel
        label={t("account.appLanguage")}
        options={LANGUAGES}
        value={i18n.language}
        onChange={setAppLanguage}
      />
    </Screen>
  );
}
