"""A real SMTP server on loopback that keeps what it receives."""

import re
from email import message_from_bytes, policy


class Inbox:
    """An aiosmtpd handler. `refusals` maps an address to a reply such as "550 No such user"."""

    def __init__(self):
        self.messages = []
        self.refusals = {}

    def clear(self):
        self.messages.clear()
        self.refusals.clear()

    def get_messages_to(self, address):
        return [m for m in self.messages if m["To"].addresses[0].addr_spec == address]

    def get_latest_code(self, address):
        text = self.get_messages_to(address)[-1].get_body(("plain",)).get_content()
        return re.search(r"\b\d{8}\b", text).group()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
