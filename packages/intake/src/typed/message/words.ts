// The words that requests are written in. All of the lists are model-supplied.
/** Words are parted by spaces; ` ?` is a space within one. */
const anyOf = (words: string) => `(?:${words.split(/ (?!\?)/).join('|')})`;

/** What makes the word before it a statement: 여자입니다, 양력이요, 6시래요. */
export const COPULA = anyOf(
  '입니다 이?에요 예요 이?고요? 이?구요 이?요 이?래요 이?랍니다 이세요 이십니다 임 인데요? 이며 이?네요',
);
export const WORD_END = `(?=${COPULA}|(?![가-힣a-z]))`;

export const MEN = anyOf(
  '남자 ?친구 남친 남편 신랑 아들 아버지 아버님 아빠 부친 오빠 형님? 남동생 할아버지 손자 사위 삼촌 장인 장남 차남 husband son father',
);
export const WOMEN = anyOf(
  '여자 ?친구 여친 아내 와이프 집사람 부인 신부 딸 어머니 어머님 엄마 모친 언니 누나 여동생 할머니 손녀 며느리 이모 고모 장모 장녀 차녀 ' +
    'wife daughter mother',
);
export const OTHERS = anyOf(
  '배우자 상대방? 친구 동생 애인 지인 동업자 조카 아이 아기 첫째 둘째 셋째 막내 그 ?사람 그분',
);
export const SELF = anyOf('본인 저 제 나');

/** The writer's own kin. 시어머니, 전 남편 and 예비 신랑 are none of these. */
export const KIN = {
  spouse: anyOf('남편 아내 와이프 집사람 배우자 husband wife'),
  child: anyOf('아들 딸(?:아이)? [장차][남녀] son daughter'),
  parent: anyOf('아버지 아빠 부친 어머니 엄마 모친 father mother'),
  sibling: anyOf('형 오빠 언니 누나 [남여]?동생'),
};

export const NAME_LABEL = anyOf('이름 성명 성함 의뢰인 신청[인자] 예약자 name');
export const PLACE_LABEL = anyOf(
  '태어난 ?(?:곳|지역|장소|도시) 출생 ?(?:지역?|장소|도시) birth ?place place ?of ?birth',
);
export const BORN = /태어|태여|출생|생일|생년|생시|낳|born|birth|dob/;

/** What a date or a time is for, when it is no birth's. */
export const OCCASION = new RegExp(
  anyOf(
    '예약 통화 방문 가능 입금 뵙 뵐 갈게 갈께 연락 전화(?!번호) 상담 ?(?:일|날|했|받[았은]) 입사 퇴사 퇴직 결혼(?!운) 이혼 이사(?!운) 개업 창업 ' +
      '폐업 오픈 계약 수술 사고 면접 시험(?!운) 합격 졸업 입학 입대 사망 별세 돌아가 기일 만났 만난 사귀 헤어 시작 예정 택일 작성 접수 신청일 ' +
      '부터 까지 appointment married',
  ),
);
export const CORRECTION =
  /실제|진짜|아니[라고]|아니다|아니네|정정|수정|잘못|오타|말고|죄송(?:해요|합니다)|(?<![가-힣])아 /;
export const ON_PAPER = /호적|서류|주민등록상|등본|민증|신고/;

const FILLER = new RegExp(
  [
    NAME_LABEL,
    PLACE_LABEL,
    '안녕하세요|안녕하십니까|선생님|부탁[가-힣]*|봐 ?주[가-힣]*|감사합니다|죄송[가-힣]*|태어[가-힣]*|들었[가-힣]*|합니다|그리고|쌍둥이',
    '생년월일시?|생일|생시|출생|성별|시간|시각|일시|날짜|연락처|전화|번호|주민|사주|정보|기준|실제|정도|무렵|전후|추정|대략|미혼|기혼|저희|우리',
    COPULA,
    '이?라고|에서|으로|[은는이가의에로생시경쯤약님씨인아]',
    '\\b(?:born|birth|date|time|dob|gender|sex|phone|was|is|am|my|i|on|at|in|of|and)\\b',
  ].join('|'),
  'g',
);

/** Whether text says nothing of its own: labels, particles, greetings, numbering and punctuation. */
export const isFiller = (text: string) => !/[가-힣a-z]/.test(text.replace(FILLER, ''));

const SURNAME =
  '(?:남궁|황보|제갈|선우|독고|[김이박최정강조윤장임한오서신권황안송류전홍고문양손배백허유남심노하곽성차주우구민진나지엄채원천방공현함변' +
  '염여추도소석선설마길연위표명기반라왕금옥육인맹제모탁국어은편용예경봉사부가복태목형피두감음빈동온호범좌팽승간상갈견])';
const GIVEN =
  '[갑곤극낙녀달득락몽묵방솜술억칠평풍협흔' +
  '가강건결겸경계관광교구국권규균근금기길나난남노누늘다단담대덕도돈동두라란람랑래려련렬령례로록룡루류륜률름리린림마만명모목무문미민바' +
  '배백범별병보복봄봉부분비빈빛삼상새샘서석선설섭성세소솔송수숙순슬승시식신실아안애양언엽여연열영예오옥온완용우욱운웅원월유윤율은을음의' +
  '이익인일임자재전정제조종주준중지진찬창채천철청초춘충치태택표필하학한해행향헌혁현형혜호홍화환황효후훈휘흠흥희]';
const NOT_NAMES = anyOf(
  '(?:지금|오늘|이번|고민|남편|신랑|고향|성별|현재|이전|주변|진학|이민|유학|장래|금전|연인|인연|인생)[은이도의을] 공무원 유치원 한국인 한의원 연구원 조리원 정규직 고양이 어린이 이미지 주인공 지난해 안정기 [가-힣]{2}운',
);

/** Those with no final consonant. After any other, an 이 may begin the copula: 김솔이에요, but 박서이요. */
const OPEN = [...GIVEN].filter((syllable) => (syllable.charCodeAt(0) - 0xac00) % 28 === 0 && syllable >= '가').join('');

/** A surname and two syllables that given names are made of. */
export const FULL_NAME = `(?!${NOT_NAMES}|.[^${OPEN}](?=이)${COPULA})${SURNAME}${GIVEN}{2}`;
/** A common surname and one syllable that is a given name by itself. Everyday words of that shape are left out. */
export const SHORT_NAME =
  `(?!${anyOf('이[건민별율] 조[건율찬] 정[결찬] 강[건철] 안건 서민 송별 오찬 한철')})` +
  '[김이박최정강조윤장임한오서신권황안송류홍허][건결겸균민별봄빈솔슬웅욱율준찬철혁현훈휘]';
export const GIVEN_NAME = new RegExp(`^${GIVEN}{2}$`);
