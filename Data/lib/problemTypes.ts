/** Every way a request can fail: its HTTP status and its English wording. */
export const problemTypes = {
  malformed_request: [400, 'The request could not be read: {{reason}}'],
  company_required: [400, 'Choose a company with the X-Company-Id header.'],
  wrong_credentials: [401, 'Wrong email, phone or password.'],
  session_expired: [401, 'Sign in again.'],
  forbidden: [403, 'Your role does not allow this.'],
  section_disabled: [403, 'This section is turned off for your company.'],
  not_found: [404, 'This does not exist, or belongs to another company.'],
  not_a_member: [404, 'You are not a member of this company.'],
  updated_elsewhere: [409, 'Saved. This card was also updated elsewhere.'],
  too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'Send the request as application/json.'],
  too_many_attempts: [429, 'Too many attempts. Try again in {{minutes}} min.'],
  server_fault: [500, 'Something went wrong on the server. Try again.'],
  database_unavailable: [
    503,
    'The server cannot reach its database. Try again.',
  ],

  invalid_input: [422, 'Some fields are not valid.'],
  key_reused: [422, 'This Idempotency-Key was used for another request.'],
  already_a_member: [422, '{{login}} is already a member of this company.'],

  item_deleted: [422, '{{article}} is deleted, so it can only be viewed.'],
  item_reserved: [422, '{{article}} {{name}} is reserved in deal #{{deal}}.'],
  item_sold: [422, '{{article}} {{name}} was sold in deal #{{deal}}.'],
  item_written_off: [422, '{{article}} {{name}} is written off.'],
  shelf_not_empty: [422, 'Move the parts off shelf {{code}} first.'],
  warehouse_not_empty: [422, 'Move the parts out of {{name}} first.'],
  last_warehouse: [422, 'A company needs at least one warehouse.'],

  deal_changed: [
    422,
    'Deal #{{deal}} has just changed. Check it and try again.',
  ],
  deal_step_not_allowed: [422, 'Deal #{{deal}} is not ready for this step.'],
  deal_frozen: [422, 'Deal #{{deal}} is paid, so it cannot be changed.'],
  deal_empty: [422, 'Add a part to the deal first.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof problemTypes;
