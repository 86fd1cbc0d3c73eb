import { both } from './table';

export const billing = {
  title: both('구독', 'Subscription'),
  headline: both('고객 수 제한 없이', 'Unlimited clients'),
  pitch: both(
    (limit: number) =>
      `무료로는 모든 기능을 고객 ${limit}명까지 쓸 수 있습니다. 구독이 끝나도 기록은 모두 그대로 읽고 고치고 내보낼 수 있습니다.`,
    (limit) =>
      `The free tier has every feature, for up to ${limit} clients. If a subscription ends, all your records can still be read, edited and exported.`,
  ),
  notSaved: both(
    (limit: number) =>
      `이 고객은 아직 저장되지 않았습니다. 무료로는 ${limit}명까지입니다. 입력한 내용은 그대로 있으니, 구독한 뒤 저장을 다시 눌러 주세요.`,
    (limit) =>
      `This client is not saved yet: the free tier holds ${limit}. What you typed is kept. Subscribe, then tap Save again.`,
  ),
  notRestored: both(
    (limit: number) => `이 고객은 아직 휴지통에 있습니다. 무료로는 ${limit}명까지입니다. 구독한 뒤 다시 복원해 주세요.`,
    (limit) => `This client is still in the bin: the free tier holds ${limit}. Subscribe, then restore again.`,
  ),
  notImported: both(
    (count: string, limit: number) =>
      `아직 가져오지 않았습니다. ${count}명을 더하면 무료 한도인 ${limit}명을 넘습니다. 구독한 뒤 다시 가져와 주세요.`,
    (count, limit) =>
      `Nothing is imported yet: ${count} more would pass the free tier's ${limit} clients. Subscribe, then import again.`,
  ),
  plans: both({ monthly: '월간', yearly: '연간' }, { monthly: 'Monthly', yearly: 'Yearly' }),
  periods: both({ monthly: '한 달 동안', yearly: '1년 동안' }, { monthly: 'For one month', yearly: 'For one year' }),
  subscribe: both('구독하기', 'Subscribe'),
  restore: both('구매 복원', 'Restore purchases'),
  noMoney: both(
    '이 버전은 요금을 받지 않습니다. 구독은 결제 없이 바로 적용됩니다.',
    'This version takes no money. A subscription starts at once, without payment.',
  ),
  refused: both(
    '구독이 완료되지 않았습니다. 바뀐 것은 없습니다.',
    'The purchase was not completed. Nothing has changed.',
  ),
  nothingToRestore: both('복원할 구독이 없습니다.', 'There is no subscription to restore.'),
  started: both('구독이 적용되었습니다', 'Your subscription is active'),
  free: both(
    (limit: number) => `무료 · 고객 ${limit}명까지`,
    (limit) => `Free · up to ${limit} clients`,
  ),
  pro: both(
    (until: string | null) => (until ? `Pro · ${until}까지` : 'Pro'),
    (until) => (until ? `Pro · until ${until}` : 'Pro'),
  ),
  lapsed: both(
    (since: string) => `무료 · Pro는 ${since}에 끝남`,
    (since) => `Free · Pro ended ${since}`,
  ),
};
