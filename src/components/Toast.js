import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { dismissToast, usePrompts } from "../state/prompts";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** Shows the line given to showToast, at the foot of its parent. One with an action stays longer. */
export default function Toast() {
  const toast = usePrompts((prompts) => prompts.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, toast.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const act = () => {
    dismissToast();
    toast.action.onPress();
  };
  return (
    <View pointerEvents="box-none" className="absolute inset-x-4 bottom-3 items-center">
      <View role="status" className="min-h-12 w-full max-w-[480px] flex-row items-center rounded-button bg-night pl-4">
        <AppText className="flex-1 py-2 pr-4 text-white">{toast.text}</AppText>
        {toast.action && (
          <Touchable className="px-4" onPress={act}>
            <AppText variant="label" className="text-backdrop-sky">
              {toast.action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
