import { calculateChart, type Chart, type Pillar, pillarHanja, POSITIONS, verifyChart } from '@saju/engine';
import type { Client, Session } from '@saju/records';
import { birthOf } from '@saju/records';
import { agesText, lunarText, solarText } from '@/lib/chart/birth-text';
import { monthCandidates, timeCautions } from '@/lib/chart/cautions';
import { correctionLines, correctionText, ledgerLines } from '@/lib/chart/ledger';
import { dotted, localDate } from '@/lib/format';
import { type Language, type Words, wordsIn } from '@/lib/i18n';
import { A4, type Sheet } from '@/lib/platform/paper';
import { placeName } from '@/lib/places';
import { markup } from './markup';
import { heading, ledgerSection, luckSection, natalSection } from './sections';
import { STYLES } from './styles';

/** What the practitioner chose in the preview. Nothing else of a client or a session reaches the sheet. */
export interface SheetChoices {
  language: Language;
  clientText: boolean;
  topic: boolean;
  note: boolean;
  stages: boolean;
  ledger: boolean;
}

export interface SheetContent extends SheetChoices {
  client: Client;
  session: Session | null;
  displayName: string;
  now: number;
}

const LONG_NAME = 12;

/** Letters and digits only, which every file system and messenger takes. */
function fileNameOf(t: Words, name: string, date: string): string {
  const plain = name.replace(/[^\p{L}\p{N}]+/gu, '_').replace(/^_|_$/g, '');
  return `${plain || t.chart.title}_${date}`;
}

const hanja = (pillar: Pillar) => markup`<span class="hanja">${pillarHanja(pillar)}</span>`;

function uncertainMonth(t: Words, chart: Chart) {
  const doubt = monthCandidates(t, chart);
  if (!doubt) return undefined;
  const sides = doubt.candidates.map(({ title, year, month }) => markup` · ${title}: ${hanja(month)} ${hanja(year)}`);
  return markup`<p class="caution"><b>${t.chart.monthUncertain}</b>${sides}<br>${doubt.explanation}</p>`;
}

function sessionSection(t: Words, session: Session, choices: SheetChoices) {
  const texts = (['clientText', 'note'] as const).filter((name) => choices[name] && session[name].trim());
  const topic = choices.topic && session.topic;
  if (texts.length === 0 && !topic) return undefined;
  return markup`${heading(dotted(t.sheet.session, topic), localDate(session.at))}${texts.map(
    (name, index) =>
      markup`${index > 0 && markup`<h3>${t.sessions[name]}</h3>`}<p class="text">${session[name].trimEnd()}</p>`,
  )}`;
}

/** The A4 chart sheet as one self-contained page of HTML: the preview shows it, and the PDF is printed from it. */
export function chartSheet({ client, session, displayName, now, ...choices }: SheetContent): Sheet {
  const t = wordsIn(choices.language);
  const today = localDate(now);
  const birth = birthOf(client);
  const chart = calculateChart(birth);
  const ledger = verifyChart(birth)?.ledger;
  const place = placeName(t, client.placeId);
  const fileName = fileNameOf(t, client.name, today);

  const inWords = POSITIONS.flatMap((position) => {
    const pillar = chart.pillars[position];
    return pillar ? markup`${hanja(pillar)}${t.sheet.afterPillar[position]} ` : [];
  });
  const birthLines = [
    dotted(t.chart.genders[client.gender], agesText(t, client.solarBirthDate, today)),
    dotted(solarText(t, client), place),
    dotted(lunarText(t, client), correctionText(t, chart, client.solarBirthDate)),
  ];
  const corrections =
    ledger && !choices.ledger && dotted(...correctionLines(t, ledger).map(({ title, value }) => `${title} ${value}`));

  const { source } = markup`<!doctype html><html lang="${t.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=${A4.widthPx}"><meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${fileName}</title><style>${STYLES}</style></head><body><main>
<header><div class="who"><small><b>${t.sheet.title}</b></small><h1 class="${client.name.length > LONG_NAME && 'long'}">${client.name}</h1><p>${inWords}</p></div>
<div class="birth">${birthLines.map((line) => markup`<p>${line}</p>`)}<small>${corrections}</small></div></header>
${timeCautions(t, birth, chart).map((caution) => markup`<p class="caution">${caution}</p>`)}${uncertainMonth(t, chart)}
<section class="natal">${natalSection(t, chart.pillars, choices.stages)}${choices.ledger && ledger && ledgerSection(ledgerLines(t, ledger, place))}</section>
${luckSection(t, chart, client.gender, now)}${session && sessionSection(t, session, choices)}
</main><footer><span>${displayName}</span><span>${today}</span></footer></body></html>`;
  return { html: source, fileName };
}
