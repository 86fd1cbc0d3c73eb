import { both } from './table';

export const bin = {
  title: both('휴지통', 'Bin'),
  move: both('휴지통으로 옮기기', 'Move to bin'),
  moveDetail: both(
    '휴지통에 넣으면 30일 동안 더보기 → 휴지통에서 되살릴 수 있습니다.',
    'In the bin it can be restored for 30 days, from More → Bin.',
  ),
  moved: both('휴지통으로 옮겼습니다', 'Moved to the bin'),
};
