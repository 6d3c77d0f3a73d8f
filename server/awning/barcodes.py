"""Barcode keys. `test/cases/barcodes.json` keeps them equal to the app's."""

GTIN_LENGTHS = (8, 12, 13, 14)


def calculate_check_digit(data_digits: str) -> int:
    weighted_sum = 3 * sum(map(int, data_digits[::-2])) + sum(map(int, data_digits[-2::-2]))
    return -weighted_sum % 10


def is_valid_gtin(code: str) -> bool:
    is_gtin_shaped = len(code) in GTIN_LENGTHS and code.isascii() and code.isdigit()
    return is_gtin_shaped and calculate_check_digit(code[:-1]) == int(code[-1])


def expand_upc_e(code: str) -> str | None:
    """Return the UPC-A form of a valid 8-digit UPC-E `code`, else None."""
    if len(code) != 8 or code[0] not in "01":
        return None
    number_system, body, last_digit, check_digit = code[0], code[1:6], code[6], code[7]
    if last_digit in "012":
        expanded_body = f"{body[:2]}{last_digit}0000{body[2:]}"
    elif last_digit == "3":
        expanded_body = f"{body[:3]}00000{body[3:]}"
    elif last_digit == "4":
        expanded_body = f"{body[:4]}00000{body[4]}"
    else:
        expanded_body = f"{body}0000{last_digit}"
    upc_a = number_system + expanded_body + check_digit
    return upc_a if is_valid_gtin(upc_a) else None


def get_barcode_key(code: str) -> str:
    """Return 14 digits for every spelling of a valid GTIN, and any other `code` unchanged."""
    expanded_code = expand_upc_e(code) or code
    return expanded_code.zfill(14) if is_valid_gtin(expanded_code) else code
