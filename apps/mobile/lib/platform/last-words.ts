/** A phone has no reload, and gives an app time to write when it leaves the front. */
export const leaveLastWords: (accountId: string, give: () => { id: string } | null) => () => void = () => () => {};

export const takeLastWords: <Words>(
  accountId: string,
  keep: (words: Words) => Promise<unknown>,
) => Promise<void> = async () => {};
