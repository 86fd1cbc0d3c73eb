import type { MemberRelation } from '@saju/records';
import { both, plural } from './table';

export const groups = {
  title: both('그룹', 'Groups'),
  add: both('새 그룹', 'New group'),
  name: both('그룹 이름', 'Group name'),
  rename: both('이름 바꾸기', 'Rename'),
  actions: both('그룹 메뉴', 'Group actions'),
  empty: both('아직 그룹이 없습니다', 'No groups yet'),
  emptyDetail: both(
    '가족이나 지인을 묶으면 합과 충을 한눈에 볼 수 있습니다.',
    'Group family or acquaintances to see their combines and clashes at a glance.',
  ),
  members: both('구성원', 'Members'),
  memberCount: both(
    (count: number) => `${count}명`,
    (count) => plural(count, 'member'),
  ),
  addMember: both('구성원 추가', 'Add member'),
  addFamily: both('가족 추가', 'Add family member'),
  familyOf: both(
    (name: string) => `${name} 가족`,
    (name) => `${name}’s family`,
  ),
  relation: both('관계', 'Relation'),
  relationTo: both(
    (name: string) => `${name} 님과의 관계`,
    (name) => `Relation to ${name}`,
  ),
  group: both('그룹', 'Group'),
  newFamily: both('새 가족', 'New family'),
  useClient: both('그 고객으로 하기', 'Use that client'),
  saveAnother: both('따로 저장', 'Save as new'),
  newChart: both('새 명식', 'New chart'),
  next: both('다음', 'Next'),
  addTo: both('그룹에 추가', 'Add to a group'),
  removeMember: both('그룹에서 빼기', 'Remove from group'),
  relationOf: both(
    (name: string) => `${name}의 관계`,
    (name) => `Relation of ${name}`,
  ),
  relations: both<Record<MemberRelation, string>>(
    {
      self: '본인',
      parent: '부모',
      child: '자녀',
      spouse: '배우자',
      sibling: '형제자매',
      friend: '친구',
      other: '기타',
    },
    {
      self: 'Self',
      parent: 'Parent',
      child: 'Child',
      spouse: 'Spouse',
      sibling: 'Sibling',
      friend: 'Friend',
      other: 'Other',
    },
  ),
  grid: both('합과 충', 'Combines and clashes'),
  gridOrder: both(
    '자리와 글자는 이름 순서대로입니다. 줄을 누르면 궁합이 열립니다.',
    'Pillars and characters follow the order of the names. Tap a pair for its Compatibility.',
  ),
  uncertainMark: both(
    '? 표시는 불확실한 연주·월주에 따라 달라집니다.',
    '? depends on an uncertain year or month pillar.',
  ),
  dayStems: both(
    (hanja: string, combine: boolean) => `일간 ${hanja}${combine ? '합' : '충'}`,
    (hanja, combine) => `stems ${hanja} ${combine ? 'combine' : 'clash'}`,
  ),
  needsTwo: both(
    '구성원이 두 명 이상이면 합과 충이 나타납니다.',
    'With two or more members, their combines and clashes appear here.',
  ),
  deleteTitle: both('이 그룹을 삭제할까요?', 'Delete this group?'),
  deleteDetail: both('고객과 상담 기록은 그대로 남습니다.', 'Its clients and their sessions are kept.'),
};

export const compare = {
  action: both('비교', 'Compare'),
  compatibility: both('궁합', 'Compatibility'),
  comparison: both('명식 비교', 'Chart comparison'),
  chooseTwo: both('고객 두 명을 골라 주세요', 'Choose two clients'),
  chooseSome: both('고객을 두 명에서 네 명까지 골라 주세요', 'Choose two to four clients'),
  dayStems: both('일간의 관계', 'Day stems'),
  neither: both('합·충 없음', 'Neither combine nor clash'),
  godTo: both(
    (from: string, to: string) => `${to}에게 ${from} 님은`,
    (from, to) => `${from} to ${to}`,
  ),
  branches: both('지지의 합충형파해', 'Branch relations'),
  none: both('해당 없음', 'None'),
  uncertain: both('불확실', 'uncertain'),
  yearUncertain: both('연주 불확실', 'year uncertain'),
  settled: both(
    (side: string) => `${side} 기준`,
    (side) => `taken as ${side.toLowerCase()}`,
  ),
  or: both(
    (other: string) => `또는 ${other}`,
    (other) => `or ${other}`,
  ),
  sixCharacters: both(
    (name: string) => `${name}: 시간을 몰라 여섯 글자만 셉니다.`,
    (name) => `${name} has no hour pillar, so six characters are counted.`,
  ),
  elements: both('오행 분포', 'Element balance'),
};
