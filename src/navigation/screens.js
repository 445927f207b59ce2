import HomeScreen from "../screens/HomeScreen";
import AcademiesScreen from "../screens/AcademiesScreen";
import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import SettingsScreen from "../screens/SettingsScreen";
import StoreScreen from "../screens/StoreScreen";
import WorkspaceScreen from "../screens/WorkspaceScreen";

/** The bottom tabs, in order. `label` is a strings key, and `icon` an Ionicon that has an outline twin. */
export const TABS = [
  { name: "Home", component: HomeScreen, label: "common.tabs.home", icon: "home" },
  { name: "Settings", component: SettingsScreen, label: "common.tabs.settings", icon: "settings" },
];

/** Screens that open over the tabs, by route name. */
export const STACK_SCREENS = {
  Store: StoreScreen,
  Academies: AcademiesScreen,
  Workspace: WorkspaceScreen,
  DeleteAccount: DeleteAccountScreen,
};
