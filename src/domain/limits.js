// `server/awning/limits.py` enforces the same values, so the app never queues what it would refuse.
export const MAX_LINES = 1500;
export const MAX_PAYMENTS = 50;
export const MAX_QTY = 99999;
export const MAX_AMOUNT = 10 ** 11;
export const MAX_NAME_LENGTH = 200;
export const MAX_BARCODE_LENGTH = 64;
export const MAX_MESSAGE_LENGTH = 4000;
