import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useContext, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, KeyboardAvoidingView, RefreshControl, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOnline } from "../api/queryClient";
import { classes } from "../utils/classes";
import AppText from "./AppText";
import Backdrop from "./Backdrop";
import IconButton from "./IconButton";
import Pill from "./Pill";
import Toast from "./Toast";

const COLUMN = "w-full max-w-[720px] self-center px-4";

function Header({ title, subtitle, right, inTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasBack] = useState(() => !inTab && navigation.canGoBack());
  return (
    <View className={classes(COLUMN, "flex-row items-center gap-3 pb-2 pt-3")}>
      {hasBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />}
      <View className="flex-1">
        <AppText role="heading" variant={hasBack ? "heading" : "figure"} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </View>
  );
}

/**
 * The frame of every screen: backdrop, safe areas, title, back button, offline mark, and a scrolling column that stays
 * clear of the keyboard. `header` and `footer` stay put. `list`, the props of a FlatList, adds rows of any number
 * below the content.
 */
export default function Screen({
  title,
  subtitle,
  right,
  header,
  footer,
  list,
  onRefresh,
  scrollRef,
  scrollProps,
  className,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const focused = useIsFocused();
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = () => {
    setRefreshing(true);
    Promise.resolve(onRefresh()).finally(() => setRefreshing(false));
  };
  const scrolling = {
    ref: scrollRef,
    keyboardShouldPersistTaps: "handled",
    refreshControl: onRefresh && <RefreshControl refreshing={refreshing} onRefresh={refresh} />,
    ...scrollProps,
  };

  return (
    <View aria-hidden={!focused} className="flex-1">
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: inTab ? 0 : insets.bottom }}>
          {title ? <Header {...{ title, subtitle, right, inTab }} /> : null}
          {!online && (
            <Pill
              tone="warning"
              icon="cloud-offline"
              label={t("common.offline")}
              className="my-1 shrink-0 self-center"
            />
          )}
          {header && <View className={classes(COLUMN, "pb-2")}>{header}</View>}
          <View className="flex-1">
            {list ? (
              <FlatList
                {...scrolling}
                windowSize={7}
                contentContainerClassName={classes(COLUMN, "gap-2 pb-6 pt-2", className)}
                ListHeaderComponent={children ? <View className="gap-4">{children}</View> : null}
                {...list}
              />
            ) : (
              <ScrollView {...scrolling} contentContainerClassName="grow">
                <View className={classes(COLUMN, "grow gap-4 pb-6 pt-2", className)}>{children}</View>
              </ScrollView>
            )}
            {focused && <Toast />}
          </View>
          {footer && (
            <View className="border-t border-night/5">
              <View className={classes(COLUMN, "gap-2 pb-3 pt-2")}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
