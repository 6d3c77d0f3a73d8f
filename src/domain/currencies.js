const CODES_BY_DECIMALS = {
  0: "CLP IDR ISK JPY KRW PYG RWF UGX VND XAF XOF",
  2:
    "AED ARS AUD BDT BRL CAD CHF CNY COP CZK DKK EGP EUR GBP GHS HKD HUF ILS INR KES KZT LKR " +
    "MAD MOP MXN MYR NGN NOK NPR NZD PEN PHP PKR PLN QAR RON RSD RUB SAR SEK SGD THB TRY TWD " +
    "TZS UAH USD UYU ZAR",
  3: "BHD JOD KWD LYD OMR TND",
};

const DECIMALS_BY_CODE = new Map(
  Object.entries(CODES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(" ").map((code) => [code, Number(decimals)]),
  ),
);

export const CURRENCY_CODES = [...DECIMALS_BY_CODE.keys()].sort();

export function getCurrencyDecimals(code) {
  return DECIMALS_BY_CODE.get(code) ?? 2;
}
