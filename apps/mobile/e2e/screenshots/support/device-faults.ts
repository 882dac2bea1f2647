import type { Phone } from "../../browser/support/phone.ts";

/** Until `locationFix` is set again, `getCurrentFix` adopts a promise that never settles. */
export function stallLocationFix({ page }: Phone) {
  return page.evaluate(() => {
    Object.assign(window.simulation!.device.getConditions(), {
      locationFix: new Promise(() => {}),
    });
  });
}

/** Until the next reload, the download that stands in for the share sheet fails. */
export function failSharing({ page }: Phone) {
  return page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error("Injected fault: URL.createObjectURL failed");
    };
  });
}
