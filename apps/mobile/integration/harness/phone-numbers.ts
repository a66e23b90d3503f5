// 555-0100 to 555-0199 are reserved for fiction in every North American area code.
const NUMBERS_PER_AREA_CODE = 100;
const AREA_CODES = [212, 213, 305, 312, 404, 415, 503, 617, 702, 713];

export function getTestPhoneNumber(index: number): string {
  const areaCode = AREA_CODES[Math.floor(index / NUMBERS_PER_AREA_CODE)];
  if (areaCode === undefined) throw new RangeError(`no test phone number has index ${index}`);
  return `+1${areaCode}55501${String(index % NUMBERS_PER_AREA_CODE).padStart(2, '0')}`;
}
