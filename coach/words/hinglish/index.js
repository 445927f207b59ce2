import drills from "./drills.js";
import plan from "./plan.js";
import report from "./report.js";

export default { ...report, drills, plan };
