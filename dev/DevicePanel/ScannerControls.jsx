import Chip from "../../src/components/atoms/Chip/Chip";
import Row from "../../src/components/atoms/Row/Row";
import Section from "../../src/components/molecules/Section/Section";
import { useServices } from "../../src/hooks/useApp";
import { PAYMENT_CODES, SAMPLE_BARCODES } from "../demoAccounts";

const CODE_GROUPS = {
  "Scan a barcode": {
    Bottle: SAMPLE_BARCODES.product,
    "Box of 12": SAMPLE_BARCODES.box,
    "In the catalogue": SAMPLE_BARCODES.catalog,
    "No reference price": SAMPLE_BARCODES.unpricedCatalog,
    Unknown: SAMPLE_BARCODES.unknown,
  },
  "Scan a payment code": {
    Paid: PAYMENT_CODES.paid,
    Declined: PAYMENT_CODES.declined,
    "Pending, then paid": PAYMENT_CODES.pendingThenPaid,
    "Pending for ever": PAYMENT_CODES.pendingForever,
    "Reply lost": PAYMENT_CODES.replyLost,
  },
};

export default function ScannerControls({ onScanned }) {
  const { scanner } = useServices();
  function scanCode(code) {
    scanner.emitScan(code);
    onScanned();
  }
  return Object.entries(CODE_GROUPS).map(([title, codes]) => (
    <Section key={title} title={title}>
      <Row isWrapping gap="xs">
        {Object.entries(codes).map(([label, code]) => (
          <Chip key={label} label={label} onPress={() => scanCode(code)} />
        ))}
      </Row>
    </Section>
  ));
}
