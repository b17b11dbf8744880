import type {ProblemCode} from '@sanh/common/api/problems';

export const problems: Record<ProblemCode, string> = {
  required: 'This is required',
  invalid: 'This is not valid',
  too_short: 'Enter at least {{detail}} characters',
  too_long: 'Enter at most {{detail}} characters',
  too_small: 'Must be at least {{detail}}',
  too_large: 'Must be at most {{detail}}',
  too_many: 'No more than {{detail}} are allowed',
  repeated: 'This appears more than once',
  taken: 'This is already in use',
  unknown_record: 'This is not available. Choose another',
  unsupported_character: 'The character “{{detail}}” cannot be used',
  ambiguous_number:
    'This could be thousands or a decimal. Write it like 1250 or 1.25',
  invalid_amount: 'Enter a whole amount in VND, like 1,250,000',
  invalid_area: 'Enter an area with up to two decimals, like 85.5',
  invalid_code: 'Enter the 6-digit code',
  invalid_date: 'Enter a date as day/month/year, like 31/01/2027',
  invalid_email: 'Enter an email address, like name@company.vn',
  invalid_phone: 'Enter a phone number, like 0912 345 678',
  invalid_tax_code:
    'A tax code has 10 or 12 digits, or looks like 0123456789-001',
  invalid_time: 'Enter a 24-hour time, like 09:30',
  before_start: 'This cannot be before the start',
  after_end: 'This cannot be after the end',
  in_future: 'This cannot be in the future',
};
