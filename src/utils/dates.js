import { format } from "date-fns/format";
import { enIN } from "date-fns/locale/en-IN";
import { hi } from "date-fns/locale/hi";
import { parseISO } from "date-fns/parseISO";
import i18n from "../i18n";

/** A Date or ISO string in the app language. `pattern` is date-fns's. */
export function formatDate(date, pattern = "d MMM yyyy") {
  return format(typeof date === "string" ? parseISO(date) : date, pattern, {
    locale: i18n.language === "hi" ? hi : enIN,
  });
}
