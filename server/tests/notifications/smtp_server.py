import asyncio
from contextlib import asynccontextmanager, closing
from email import message_from_bytes, policy


class SmtpServer:
    """The part of SMTP that smtplib uses without TLS. A test can replace any of `replies`."""

    def __init__(self):
        self.port = None
        self.commands = []
        self.messages = []
        # None leaves the command unanswered.
        self.replies = {
            "EHLO": "250-smtp.test\r\n250 AUTH PLAIN",
            "AUTH": "235 Authenticated",
            "MAIL": "250 OK",
            "RCPT": "250 OK",
            "DATA": "250 Queued",
            "RSET": "250 OK",
            "QUIT": "221 Closing",
        }

    @asynccontextmanager
    async def serve_connections(self):
        async with await asyncio.start_server(self._handle_client, "127.0.0.1", 0) as server:
            self.port = server.sockets[0].getsockname()[1]
            yield self

    def list_arguments(self, verb):
        return [argument for command_verb, argument in self.commands if command_verb == verb]

    async def _handle_client(self, reader, writer):
        with closing(writer):
            writer.write(b"220 smtp.test\r\n")
            async for line in reader:
                verb, _, argument = line.decode().strip().partition(" ")
                verb = verb.upper()
                self.commands.append((verb, argument))
                if verb == "DATA":
                    await self._receive_message(reader, writer)
                if reply := self.replies[verb]:
                    writer.write(f"{reply}\r\n".encode())

    async def _receive_message(self, reader, writer):
        writer.write(b"354 Continue\r\n")
        content = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
        self.messages.append(message_from_bytes(content, policy=policy.default))
