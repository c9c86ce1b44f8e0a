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
  private_address: [
    422,
    '{{host}} is on a private network, which this server may not reach.',
  ],

  server_unclaimed: [
    422,
    'This server is not set up yet. Open the set-up link that it printed when it started.',
  ],
  link_spent: [422, 'This link has been used, has expired or was revoked.'],
  region_fixed: [
    422,
    'Payments have been entered, so the time zone and the currency can no longer change.',
  ],
  owners_only: [422, 'Only an owner can manage owners.'],
  last_owner: [422, 'A company needs an owner. Make somebody else one first.'],
  reset_own_password: [422, 'Change your own password in Settings.'],
  reset_shared_account: [
    422,
    '{{name}} also works in another company, so only whoever runs the server can reset this password.',
  ],
  new_password_needed: [
    422,
    'Your account will open more than one company, so choose a new password that only you know.',
  ],
  account_unconfirmed: [
    422,
    "The password of {{login}} was set by a company's link, so the account may be somebody else's. Send the person an invitation, or have them use a link from reset-password first.",
  ],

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
  deal_archived: [422, 'Deal #{{deal}} is archived.'],
  deal_not_draft: [422, 'Step deal #{{deal}} back to a draft to archive it.'],
  deal_not_reserved: [
    422,
    'Deal #{{deal}} is not reserved, so it has no deadline.',
  ],
  deal_not_paid: [422, 'Deal #{{deal}} is not paid, so it has no receipt.'],
  deal_needs_customer: [
    422,
    'Choose a customer for deal #{{deal}} to use a balance.',
  ],
  deal_has_return: [
    422,
    'Deal #{{deal}} cannot step back while return #{{document}} stands.',
  ],
  nothing_to_undo: [422, 'Deal #{{deal}} has nothing to undo.'],
  nothing_to_pay_out: [422, 'Deal #{{deal}} has no refund due.'],
  undo_needs_manager: [
    403,
    'You can undo only your own money steps of today. Ask a manager.',
  ],

  balance_too_low: [
    422,
    'The balance of {{name}} is {{lacking, money}} short.',
  ],
  balance_spent: [
    422,
    '{{name}} has already spent this money: the balance is {{lacking, money}} short.',
  ],
  customer_has_balance: [
    422,
    '{{name}} still has {{balance, money}} on the balance. Withdraw it first.',
  ],

  entry_reversed: [422, 'This entry has already been reversed.'],
  entry_is_reversal: [422, 'A reversal cannot be reversed. Add a new entry.'],
  entry_of_deal: [422, 'This entry can be undone only from its deal.'],
  entry_of_customer: [
    422,
    "This entry can be undone only from its customer's balance.",
  ],
  last_desk: [422, 'A company needs at least one cash desk.'],
  too_many_rows: [
    422,
    'A file holds at most {{limit}} rows. Choose a shorter period or a narrower filter.',
  ],

  document_empty: [422, 'Add a part to the document first.'],
  document_changed: [
    422,
    'Document #{{document}} has just changed. Check it and try again.',
  ],
  document_posted: [422, 'Document #{{document}} is already posted.'],
  document_cancelled: [422, 'Document #{{document}} is cancelled.'],
  document_part_changed: [
    422,
    '{{article}} {{name}} has changed since the document was posted.',
  ],
  transfer_already_there: [
    422,
    '{{article}} {{name}} is already in that warehouse.',
  ],
  return_not_sold: [
    422,
    '{{article}} {{name}} is not sold, so it cannot be returned.',
  ],
  return_sold_again: [
    422,
    '{{article}} {{name}} has since been sold again, in deal #{{deal}}.',
  ],
  return_paid_out: [
    422,
    'Return #{{document}} has been paid out in deal #{{deal}}.',
  ],
  return_deal_refunded: [
    422,
    'Deal #{{deal}} is refunded, which settled return #{{document}}.',
  ],

  stocktake_not_closed: [422, 'Close the count of shelf {{code}} first.'],
  stocktake_outdated: [
    422,
    'Shelf {{code}} has a newer count. Use its report.',
  ],
  stocktake_has_write_off: [
    422,
    'These shortages are already in write-off #{{document}}.',
  ],
  stocktake_no_shortages: [
    422,
    'No missing part is left to write off. Release reserved parts first.',
  ],

  photo_too_large: [413, 'A photo can be at most {{limit}} MB.'],
  photo_too_many_pixels: [422, 'A photo can be at most {{limit}} megapixels.'],
  photo_heic: [422, 'HEIC photos are not supported. Save this one as JPEG.'],
  photo_wrong_type: [422, 'This file is not a JPEG, PNG or WebP photo.'],
  photo_broken: [422, 'This photo is damaged and cannot be read.'],
  too_many_photos: [422, 'A card holds at most {{limit}} photos.'],
  link_expired: [403, 'This link has expired. Open the card again.'],

  attachment_empty: [422, 'This file is empty.'],
  attachment_too_large: [413, 'A file can be at most {{limit}} MB.'],
  video_too_long: [422, 'A video can be at most {{limit}} minutes long.'],

  not_a_group: [422, 'Only a group has a name and members to change.'],
  group_full: [422, 'A group holds at most {{limit}} people.'],
  too_many_folders: [422, 'You can have at most {{limit}} folders.'],

  site_chat_off: [
    422,
    'The site chat is turned off, so the buyer would not see this.',
  ],
  call_was_reported: [
    422,
    'A call that the phone system reported cannot be deleted.',
  ],
  channel_off: [422, '{{name}} is turned off, so nothing can be sent there.'],
  channel_closed: [410, '{{name}} is turned off and takes no events.'],
  bad_signature: [401, 'The signature is refused: {{reason}}.'],
  reply_too_large: [
    422,
    'The files of one reply to a customer can be at most {{limit}} MB.',
  ],
  too_many_channels: [422, 'A company can have at most {{limit}} channels.'],

  import_too_large: [
    413,
    'A file can be at most {{limit}} MB. Split it into several.',
  ],
  import_too_many_rows: [
    422,
    'A file can have at most {{limit}} rows. Split it into several.',
  ],
  import_too_many_cards: [
    422,
    'The quantities add up to more than {{limit}} cards.',
  ],
  import_too_wide: [422, 'A file can have at most {{limit}} columns.'],
  import_unpacks_too_far: [
    422,
    'This workbook unpacks to more than {{limit}} MB. Save it as CSV.',
  ],
  import_wrong_type: [
    422,
    'This is not a CSV or XLSX file. Save it as one, without a password.',
  ],
  import_broken_workbook: [
    422,
    'This workbook is damaged. Open it and save it again.',
  ],
  import_broken_quotes: [
    422,
    'Row {{row}} has a quote that is not closed properly. Mend it, or save the file as XLSX.',
  ],
  import_long_row: [
    422,
    'Row {{row}} is too long to be a row. It may have a quote that is not closed.',
  ],
  import_empty: [422, 'This file has no rows under its headers.'],
  import_no_sheet: [422, 'This workbook has no sheet named {{sheet}}.'],
  import_no_key_column: [
    422,
    'No column is matched to a name or a number. Check the headers and the encoding.',
  ],
  import_same_field: [
    422,
    'Columns “{{first}}” and “{{second}}” fill the same field. Leave one out.',
  ],
  import_busy: [422, '{{name}} is being imported. Wait for it to finish.'],
  import_moved_on: [422, 'This import is past that step.'],
  import_interrupted: [422, 'The command was stopped midway. Run it again.'],

  no_labels: [422, 'There are no labels to print.'],
  too_many_labels: [422, 'Print at most {{limit}} labels at a time.'],

  task_not_yours: [403, 'Only its author or a manager can delete a task.'],

  no_work_site: [
    422,
    "No warehouse has a position yet, so an arrival cannot be checked. A manager sets it in the warehouse's card.",
  ],
  fix_missing: [
    422,
    'Your position could not be found. Turn location on, step outside and try again.',
  ],
  fix_stale: [
    422,
    'This device gave an old position. Wait a few seconds and try again.',
  ],
  fix_poor: [
    422,
    'Your position is not known to within {{limit}} m. Allow precise location, step outside and try again.',
  ],
  too_far_away: [
    422,
    'You are too far from {{name}}. An arrival is marked within {{radiusM}} m of it.',
  ],
  already_on_shift: [422, 'You are already on shift.'],
  mark_changed: [422, 'This shift has just changed. Check it and try again.'],
  shift_incomplete: [
    422,
    'This shift lacks an arrival or a leave. Enter its time first.',
  ],
  shift_settled: [422, 'This shift lacks no mark.'],
  shifts_overlap: [422, "This would overlap another of this person's shifts."],

  kit_other_donor: [422, '{{article}} {{name}} is not a part of this donor.'],
  kit_changed: [422, 'This kit has just changed. Check it and try again.'],
  feed_paused: [403, 'This feed is paused.'],
  kit_gone: [422, 'This kit is no longer on sale.'],
  kit_request_accepted: [422, 'This request is already in deal #{{deal}}.'],
  kit_request_declined: [422, 'This request has been declined.'],
  chat_needs_cookies: [422, 'Open the chat first, and keep its cookie.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof problemTypes;
