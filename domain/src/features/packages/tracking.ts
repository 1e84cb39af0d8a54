export const longestTracking = 200;

/** One form for a number however it was scanned or typed. A long 2D code is cut short, never refused. */
export function tidyTracking(scanned: string): string {
  const visible = scanned.replace(/[\s\p{Cc}\p{Cf}\ud800-\udfff]/gu, '').toUpperCase();
  return visible.slice(0, longestTracking).replace(/[\ud800-\udfff]$/u, '');
}

/** Tells a barcode from a mistyped unit or name. */
export function looksLikeTracking(typed: string): boolean {
  return /^(?=.{8})(\D*\d){4}/.test(tidyTracking(typed));
}

export const commonCarriers = ['Amazon', 'UPS', 'USPS', 'FedEx', 'DHL'] as const;
type Carrier = (typeof commonCarriers)[number];

// Plain runs of 10, 12 or 15 digits, and USPS's 92 range, are shared between carriers, so they suggest none.
const unmistakable: Record<Carrier, RegExp> = {
  Amazon: /^TBA\d{12}$/,
  UPS: /^1Z[A-Z\d]{16}$/,
  USPS: /^((420\d{5}(\d{4})?)?9[345]\d{20}|[A-Z]{2}\d{9}US)$/,
  FedEx: /^96(\d{20}|\d{32})$/,
  DHL: /^(JJD|JVGL)\d{9,}$/,
};

export function carrierOf(trackingRef: string): Carrier | undefined {
  return commonCarriers.find((carrier) => unmistakable[carrier].test(trackingRef));
}
