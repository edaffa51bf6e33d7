// What makes one row of a file invalid. The other rows are still read.
export class RowFault extends Error {}
