import { coreTables } from "./coreTables.js";
import { billingTables } from "../billing/billingTables.js";
import { chatTables } from "../chat/chatTables.js";
import { scoredCategories } from "../reports/scoredCategories.js";
import { trainingTables } from "../training/trainingTables.js";

/** Applied in order of name. A released migration never changes: add another. */
export const MIGRATIONS = {
  "0001-core": coreTables,
  "0002-training": trainingTables,
  "0003-chat": chatTables,
  "0004-billing": billingTables,
  "0005-scored-categories": scoredCategories,
};
