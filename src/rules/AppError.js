/** A failure that the user is told about: `messageKey` names its text in the locales. */
export class AppError extends Error {
  constructor(messageKey, params = {}, cause) {
    super(messageKey, {cause});
    this.name = 'AppError';
    this.messageKey = messageKey;
    this.params = params;
  }
}
