// The phone's language and region, such as en-GB.
export const locale = () => Intl.DateTimeFormat().resolvedOptions().locale;
