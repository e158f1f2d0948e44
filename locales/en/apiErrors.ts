import type { apiErrors as german } from '../de/apiErrors';

const UNEXPECTED = 'Something went wrong. Please try again.';

export const apiErrors: typeof german = {
  account_deleted: 'This account has been deleted.',
  assignment_limit_reached: 'This class cannot have more open assignments. Close one first.',
  bad_request: UNEXPECTED,
  code_not_found: 'Code not found',
  email_taken: 'This address already has an account. Please sign in.',
  entitlement_required: 'This content is part of the subscription.',
  forbidden: 'This account cannot do that.',
  internal_error: 'Something went wrong on our side. Please try again later.',
  invalid_credentials: 'The email address and password do not match.',
  invalid_reset_code: 'The code is not correct or has expired.',
  method_not_allowed: UNEXPECTED,
  network_error: 'No connection. Please check your internet access.',
  not_found: 'This item no longer exists.',
  payload_too_large: 'That is too much data at once.',
  profile_deleted: 'This profile has been deleted.',
  profile_limit_reached: 'Maximum of 4 profiles',
  range_not_satisfiable: UNEXPECTED,
  rate_limited: 'That was a lot of attempts. Please try again later.',
  service_unavailable: 'Eulenpfad cannot be reached right now. Please try again later.',
  timeout: 'The answer is taking too long. Please try again.',
  unauthorized: 'Your session has expired. Please sign in again.',
  unexpected: UNEXPECTED,
  validation_failed: 'Please check your entries.',
  wrong_password: 'The current password is not correct.',
};
