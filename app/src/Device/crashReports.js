// Metro swaps in crashReports.firebase.js for a build that has a Firebase file.
export const reportError = error => console.warn(error);
