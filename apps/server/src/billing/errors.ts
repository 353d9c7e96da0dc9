import { ApiError } from '../http/ApiError';

export class InvalidReceiptError extends ApiError {
  constructor(reason: string) {
    super(422, 'invalid_receipt', `The receipt is invalid: ${reason}.`);
  }
}

export class InvalidNotificationError extends ApiError {
  constructor(reason: string) {
    super(403, 'invalid_notification', `The notification is not authentic: ${reason}.`);
  }
}

export class StoreUnavailableError extends ApiError {
  constructor(reason: string) {
    super(503, 'store_unavailable', `The store is unavailable: ${reason}.`);
  }
}
