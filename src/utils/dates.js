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

/** A clock's "17:30" as the app shows every time: "5:30 PM". Its day is one on which no clocks change. */
export const formatClockTime = (time) => formatDate(`2001-01-10T${time}`, "h:mm a");
