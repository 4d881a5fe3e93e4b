export type Vendor = 'samsung' | 'xiaomi' | 'transsion' | 'huawei' | 'oppo' | 'vivo' | 'other';

/** Brands that share one system for stopping background apps. */
const VENDOR_PATTERNS: [Vendor, RegExp][] = [
  ['samsung', /samsung/i],
  ['xiaomi', /xiaomi|redmi|poco/i],
  ['transsion', /tecno|infinix|itel/i],
  ['huawei', /huawei|honor/i],
  ['oppo', /oppo|realme|oneplus/i],
  ['vivo', /vivo|iqoo/i],
];

export function getVendor(manufacturer: string): Vendor {
  return VENDOR_PATTERNS.find(([, pattern]) => pattern.test(manufacturer))?.[0] ?? 'other';
}
