import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

/** For use inside a sentence: "today", "Jun 4" or "Jun 4, 2025". */
export function formatShortDate(timestamp: string): string {
  if (isToday(timestamp)) return "today";
  return format(timestamp, isThisYear(timestamp) ? "MMM d" : "MMM d, yyyy");
}

/** "June 4" or "June 4, 2025". */
export function formatLongDate(timestamp: string): string {
  return format(timestamp, isThisYear(timestamp) ? "MMMM d" : "MMMM d, yyyy");
}

export function formatTime(timestamp: string): string {
  return format(timestamp, "h:mm a");
}

/** "Today, 10:12 AM", "Yesterday, 4:40 PM" or "Jun 4, 9:00 AM". */
export function formatDateTime(timestamp: string): string {
  if (isToday(timestamp)) return `Today, ${formatTime(timestamp)}`;
  if (isYesterday(timestamp)) return `Yesterday, ${formatTime(timestamp)}`;
  return `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}
