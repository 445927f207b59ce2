import HomeScreen from "../screens/HomeScreen";

/** The bottom tabs, in order. `label` is a strings key, and `icon` an Ionicon that has an outline twin. */
export const TABS = [{ name: "Home", component: HomeScreen, label: "common.tabs.home", icon: "home" }];

/** Screens that open over the tabs, by route name. */
export const STACK_SCREENS = {};
