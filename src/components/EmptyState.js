import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import IconBadge from "./IconBadge";

/** Says why there is nothing to show. `action` is the next step, as a Button's props. */
export default function EmptyState({ icon, tone, title, text, action, children }) {
  return (
    <View className="w-full max-w-[420px] items-center gap-3 self-center py-8">
      <IconBadge name={icon} tone={tone} size={64} />
      <AppText variant="heading" className="text-center">
        {title}
      </AppText>
      {text ? <AppText className="text-center">{text}</AppText> : null}
      {action && <Button className="mt-1" {...action} />}
      {children}
    </View>
  );
}
