import { dateOfDay, supportedDay, type IsoDate } from './days';
import { parseTypedDate } from './typedDate';

/** The router passes an array when a parameter is repeated. */
type RouteParam = string | string[] | undefined;

/** Parses the parameter of `/day/[date]`. Throws an `InputError` if it is not one supported date. */
export function parseDayParam(param: RouteParam): IsoDate {
  return parseTypedDate(String(param));
}

/** Parses the parameter of `/month/[month]` to the month's first date, or throws an `InputError`. */
export function parseMonthParam(param: RouteParam): IsoDate {
  return dateOfDay(supportedDay(`${param}-01`));
}
