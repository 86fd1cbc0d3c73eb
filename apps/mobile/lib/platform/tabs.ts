/** A phone runs one copy of the app, which always has the records. */
export const claimRecords: () => Promise<boolean> = async () => true;

export const takeRecordsOver: () => Promise<void> = async () => {};
