import { LONGEST_TYPED_VALUE, tidy } from './typed';

const LONGITUDE = /^([-−+]|동경|서경)?(\d{1,3}(?:[.,]\d*)?)(?:[°도](?:(\d{1,2})['′분])?)?([ew])?$/;

/**
 * Degrees east, from "126.98", "−74", "74.0°W" or "126도 58분". Undefined for anything else.
 * A number alone is on the same side of Greenwich as `near`, the longitude of its city.
 */
export function parseLongitude(text: string, near = 0): number | undefined {
  if (text.length > LONGEST_TYPED_VALUE) return undefined;
  const [, sign = '', degrees, minutes = '0', side = ''] = LONGITUDE.exec(tidy(text).replace(/ /g, '')) ?? [];
  if (!degrees || (sign && side) || +minutes > 59) return undefined;
  // Three decimals are a quarter of a second of sun.
  const size = +(+degrees.replace(',', '.') + +minutes / 60).toFixed(3);
  if (size > 180) return undefined;
  const west = sign || side ? /[-−서w]/.test(sign + side) : near < 0;
  return west ? 0 - size : size;
}
