import type { Phone } from "../../browser/support/phone.ts";

/** Answers each request that matches `urlPattern` with status 503. */
export function failRequests({ page }: Phone, urlPattern: RegExp) {
  return page.route(urlPattern, (route) => route.fulfill({ status: 503 }));
}

/** Never answers the requests that match `urlPattern`. */
export function stallRequests({ page }: Phone, urlPattern: RegExp) {
  return page.route(urlPattern, () => {});
}

/** From now on, each query of `tableName` that the page sends to its SQLite worker stalls or fails. */
export function injectQueryFault({ page }: Phone, tableName: string, fault: "stall" | "fail") {
  return page.evaluate(
    ({ fromClause, fault }) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function (message, options) {
        // The arguments of the worker's executeSql are connectionIndex, sql and params.
        const sql = message.argumentList?.[1];
        if (sql?.value.includes(fromClause)) {
          if (fault === "stall") return;
          sql.value = "select * from missing_table";
        }
        postMessage.call(this, message, options);
      };
    },
    { fromClause: `from "${tableName}"`, fault },
  );
}
