import HomeScreen from "../screens/HomeScreen";
import AcademiesScreen from "../screens/AcademiesScreen";
import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import SettingsScreen from "../screens/SettingsScreen";
import StoreScreen from "../screens/StoreScreen";
import WorkspaceScreen from "../screens/WorkspaceScreen";
import SessionFormScreen from "../screens/SessionFormScreen";
import SessionLoggerScreen from "../screens/SessionLoggerScreen";
import TrainingHistoryScreen from "../screens/TrainingHistoryScreen";
import TrainingWeekScreen from "../screens/TrainingWeekScreen";

/** The bottom tabs, in order. `label` is a strings key, and `icon` an Ionicon that has an outline twin. */
export const TABS = [
  { name: "Home", component: HomeScreen, label: "common.tabs.home", icon: "home" },
  { name: "Training", component: TrainingWeekScreen, label: "common.tabs.training", icon: "barbell" },
  { name: "Settings", component: SettingsScreen, label: "common.tabs.settings", icon: "settings" },
];

/** Screens that open over the tabs, by route name. */
export const STACK_SCREENS = {
  Store: StoreScreen,
  Academies: AcademiesScreen,
  Workspace: WorkspaceScreen,
  DeleteAccount: DeleteAccountScreen,
  SessionLogger: SessionLoggerScreen,
  SessionForm: SessionFormScreen,
  TrainingHistory: TrainingHistoryScreen,
};
