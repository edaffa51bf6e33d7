import { createRetryLoop } from '../../../contract/retry.js';
import { RequestFailure } from '../Requests/RequestFailure.js';

// A failed request is part of a normal day. Anything else is a crash report.
export const reportUnexpected = device => error => {
  if (!(error instanceof RequestFailure)) {
    device.reportError(error);
  }
};

export const createLoop = ({ clock, device, step }) =>
  createRetryLoop({ clock, step, onError: reportUnexpected(device) });
