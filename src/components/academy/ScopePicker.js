import { useWorkspaces } from "../../state/workspaces";
import WorkspaceSwitcher from "./WorkspaceSwitcher";

/** The workspace switcher away from Home, where it shows only to someone who has a choice. */
export default function ScopePicker(props) {
  return useWorkspaces().data?.academies.length > 0 ? <WorkspaceSwitcher {...props} /> : null;
}
