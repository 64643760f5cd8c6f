import { isValiError } from 'valibot';

/** Returns OFFLINE if no answer of the API arrived, SERVER for an error or an invalid answer, and otherwise APP. */
export function classifyFailure(error) {
  if (error?.isAxiosError) return error.response?.status >= 400 ? 'SERVER' : 'OFFLINE';
  // A body that is not JSON, such as a captive portal's page, reaches the schema as a string.
  if (isValiError(error)) return error.issues[0].path ? 'SERVER' : 'OFFLINE';
  return 'APP';
}
