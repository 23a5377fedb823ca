// partysocket re-creates each message with `new MessageEvent`, which React Native does not expose.
global.MessageEvent = class MessageEvent extends global.Event {
  constructor(type, options) {
    super(type, options);
    this.data = options?.data;
  }
};
