// Where other subjects add to Home, New Analysis and Analysis Detail. Each list holds components, shown in order.

import AudienceNote from "./components/academy/AudienceNote";
import Invitations from "./components/academy/Invitations";
import WorkspaceSwitcher from "./components/academy/WorkspaceSwitcher";
import AnalysisActions from "./components/report/AnalysisActions";
import PlanTab from "./components/report/PlanTab";
import ReportTab from "./components/report/ReportTab";
import UpgradePrompt from "./components/report/UpgradePrompt";
import HomeWeekCard from "./components/training/HomeWeekCard";

/** Above the latest analysis on Home. */
export const HOME_TOP = [WorkspaceSwitcher, Invitations];

/** Below the latest analysis on Home. */
export const HOME_CARDS = [HomeWeekCard];

/** Above the submit button on New Analysis. */
export const NEW_ANALYSIS_NOTES = [AudienceNote];

/** The tabs that need a full analysis, and what the locked ones show. Each is given `{ analysis }`. */
export const DETAIL_TABS = { report: ReportTab, plan: PlanTab, locked: UpgradePrompt };

/** Below the open tab of Analysis Detail. Each is given `{ analysis }`. */
export const DETAIL_ACTIONS = [AnalysisActions];

/** Whose analyses are listed and made: `{ workspaceId, subjectUserId }`, each optional. */
export { useAnalysisScope } from "./state/workspaces";

/** Shows and changes that scope. With `oneBowler`, it must name one. */
export { default as ScopePicker } from "./components/academy/ScopePicker";
