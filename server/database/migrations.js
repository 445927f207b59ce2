import { coreTables } from "./coreTables.js";
import { billingTables } from "../billing/billingTables.js";

/** Applied in order of name. A released migration never changes: add another. */
export const MIGRATIONS = {
  "0001-core": coreTables,
  "0004-billing": billingTables,
};
