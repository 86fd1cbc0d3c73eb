/** A trip to one of the system's own panels: the file picker, the share sheet or the print dialog. */
export type RunErrand = <Result>(errand: () => Promise<Result>) => Promise<Result>;

let escort: RunErrand | null = null;

/** The app lock, while it is on, takes charge of every errand. */
export function escortErrands(by: RunErrand | null): void {
  escort = by;
}

export const runErrand: RunErrand = (errand) => (escort ? escort(errand) : errand());
