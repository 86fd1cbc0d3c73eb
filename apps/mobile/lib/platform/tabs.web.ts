// One tab has the records, and holds a lock for as long as its page lives. SQLite frees its files only with the page.
const RECORDS = 'records';
const GAVE_WAY = 'gave-way';

const tabs = new BroadcastChannel(RECORDS);
const forGood = () => new Promise<never>(() => {});

/** An open editor leaves its last words as the page goes, and a form without a draft asks first. */
function giveWay() {
  sessionStorage.setItem(GAVE_WAY, 'yes');
  location.reload();
}

function claim(answer: (isOurs: boolean) => void) {
  const gaveWay = sessionStorage.getItem(GAVE_WAY);
  sessionStorage.removeItem(GAVE_WAY);
  if (gaveWay) return answer(false);
  void navigator.locks.request(RECORDS, { ifAvailable: true }, async (lock) => {
    answer(lock !== null);
    if (!lock) return;
    tabs.onmessage = giveWay;
    await forGood();
  });
}

let claimed: Promise<boolean> | undefined;

/** False if another tab has them, or has just asked for them. */
export const claimRecords = () => (claimed ??= new Promise(claim));

/** Waits for the other tab to go, then reloads, since the account or the release may have changed over there. */
export async function takeRecordsOver(): Promise<void> {
  tabs.postMessage('give way');
  // With the lock already ours, the files are held by a page that knows of no lock.
  if (!(await claimRecords())) await navigator.locks.request(RECORDS, async () => {});
  location.reload();
}
