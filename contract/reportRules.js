export const MOST_REPORT_DAYS = 366;
export const LONG_SHIFT_HOURS = 12;

// Why a day's Online time deserves a second look.
export const SHIFT_MARK_LABELS = {
  long_shift: `Shift over ${LONG_SHIFT_HOURS} hours`,
  approximate: 'Approximate time',
  still_online: 'Still Online',
};
