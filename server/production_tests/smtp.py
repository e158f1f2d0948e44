import re
from email import message_from_bytes, policy

from tests.support.concurrency import wait_until


class RecordingHandler:
    """An aiosmtpd handler that keeps each recipient's latest message."""

    def __init__(self):
        self.messages = {}
        self.addresses_to_refuse_once = set()

    def wait_for_message(self, address):
        return wait_until(lambda: self.messages.get(address))

    def wait_for_reset_code(self, address):
        return re.search(r"\d{8}", self.wait_for_message(address).get_content())[0]

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.addresses_to_refuse_once:
            self.addresses_to_refuse_once.remove(address)
            return f"450 Mailbox {address} is busy"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        for address in envelope.rcpt_tos:
            self.messages[address] = message_from_bytes(envelope.content, policy=policy.default)
        return "250 OK"
