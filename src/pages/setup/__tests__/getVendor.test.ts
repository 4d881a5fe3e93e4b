import { getVendor } from '../getVendor';

it.each([
  ['samsung', 'samsung'],
  ['Xiaomi', 'xiaomi'],
  ['POCO', 'xiaomi'],
  ['TECNO MOBILE LIMITED', 'transsion'],
  ['INFINIX', 'transsion'],
  ['HONOR', 'huawei'],
  ['realme', 'oppo'],
  ['vivo', 'vivo'],
  ['Google', 'other'],
  ['', 'other'],
])('maps the manufacturer "%s" to %s', (manufacturer, expectedVendor) => {
  expect(getVendor(manufacturer)).toBe(expectedVendor);
});
