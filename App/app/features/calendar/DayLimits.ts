/** Days are the company's, as YYYY-MM-DD. */
export interface DayLimits {
  min?: string;
  max?: string;
}
