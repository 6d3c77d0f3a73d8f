import { parsePhoneNumberFromString } from "libphonenumber-js";

/** Returns `text` in E.164 form, or null. `country` is the region of a national number. */
export function normalizePhone(text, country) {
  const phone = parsePhoneNumberFromString(text.normalize("NFKC").trim(), {
    defaultCountry: country,
    extract: false,
  });
  return phone?.isPossible() ? phone.number : null;
}

/** Formats an E.164 `phone` nationally inside `country`, and internationally otherwise. */
export function formatPhone(phone, country) {
  const parsedPhone = parsePhoneNumberFromString(phone);
  if (!parsedPhone) return phone;
  const isDomestic = country !== undefined && parsedPhone.country === country;
  return isDomestic ? parsedPhone.formatNational() : parsedPhone.formatInternational();
}
