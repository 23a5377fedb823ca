class FakeMailSender:
    def __init__(self):
        self.messages = []
        self.is_available = True

    async def send_message(self, message):
        if not self.is_available:
            raise TimeoutError("the fake mail sender has is_available=False")
        self.messages.append(message)
