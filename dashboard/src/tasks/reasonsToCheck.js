// A late completion is unapplied work too, and is mentioned once.
export const reasonsToCheck = task =>
  task.toCheck.filter(reason => reason !== 'late_work' || !task.reportedDone);
