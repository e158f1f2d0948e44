"""A stand-in for a billing vendor's receipt check."""

ACCEPTED_RECEIPT = "dev-receipt"


class FakeReceiptVerifier:
    def verify_receipt(self, receipt: str) -> bool:
        return receipt == ACCEPTED_RECEIPT
