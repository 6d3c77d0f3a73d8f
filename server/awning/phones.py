import phonenumbers

from awning.errors import ApiError


def normalize_phone(phone: str, country: str | None = None) -> str:
    """Return `phone` in E.164 form. `country` is the region of a number without a calling code."""
    try:
        number = phonenumbers.parse(phone, country)
    except phonenumbers.NumberParseException as error:
        raise ApiError(422, "invalid_phone", f"phone cannot be parsed: {error}") from None
    reason = phonenumbers.is_possible_number_with_reason(number)
    if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise ApiError(422, "invalid_phone", "phone has an impossible length for its calling code")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def get_phone_country(normalized_phone: str) -> str:
    number = phonenumbers.parse(normalized_phone)
    main_region = phonenumbers.region_code_for_country_code(number.country_code or 0)
    return phonenumbers.region_code_for_number(number) or main_region
