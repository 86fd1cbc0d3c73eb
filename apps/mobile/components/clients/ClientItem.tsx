import { ages } from '@saju/engine';
import { use } from 'react';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { lunarText, timeText } from '@/lib/chart/birth-text';
import { dotted, firstWords, localDate } from '@/lib/format';
import type { Words } from '@/lib/i18n';
import { numbersIn } from '@/lib/search/phone';
import { radius, space } from '@/lib/tokens';
import type { ClientRow } from '@/store/clients/client-lists';
import { useClientAhead } from '@/store/clients/client-ahead';
import { useToday } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import type { ClientHit } from '@/store/search/search';
import { OpeningContext } from './opening';

interface Props {
  /** One that a search found also shows why. */
  client: ClientRow & Partial<Pick<ClientHit, 'matched'>>;
  /** Namesakes and those found always show their last visit; others only when asked. */
  showsVisit?: boolean;
  /** In place of opening the client. */
  onPress?: () => void;
}

const TAG_CHARACTERS = 24;

export const tagsText = (memo: string) => firstWords(memo.trim().replace(/\n+/g, ', '), TAG_CHARACTERS);

function visitsText(t: Words, { lastConsultedAt, plannedAt }: ClientRow): string {
  const last = lastConsultedAt && t.clients.lastVisit(localDate(lastConsultedAt));
  return dotted(last, plannedAt && t.clients.plannedVisit(localDate(plannedAt))) || t.clients.noVisit;
}

export function ClientItem({ client, showsVisit, onPress }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { large, narrow } = useTheme();
  const { id, name, gender, solarBirthDate, calendarInput, dayPillar, memo, phone, matched } = client;
  const readAhead = useClientAhead();
  const opening = use(OpeningContext);
  const open = () => readAhead(id).then(() => opening.open(id));
  const chosen = !onPress && opening.chosen === id;
  const age = ages(solarBirthDate, useToday());
  const inFull = client.hasNamesake || matched !== undefined;
  const phoneEnd = inFull && numbersIn(phone)[0]?.slice(-4);
  const details = dotted(
    client.hasNamesake && timeText(t, client),
    (calendarInput === 'lunar' || matched?.lunarBirthDate) && lunarText(t, client),
    inFull && tagsText(memo),
    matched?.phone ? phone : phoneEnd && t.clients.phoneEnd(phoneEnd),
    (inFull || showsVisit) && visitsText(t, client),
  );
  return (
    <Touchable
      testID="client"
      aria-current={chosen || undefined}
      onPress={onPress ?? open}
      style={[styles.row, chosen && styles.chosen]}
    >
      {!large && !narrow && <Avatar name={name} />}
      <Column fill gap="none">
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" tone="secondary">
          {dotted(t.chart.genders[gender], solarBirthDate, age && t.chart.age(age.international))}
        </Text>
        {details ? (
          <Text variant="detail" tone="muted">
            {details}
          </Text>
        ) : null}
      </Column>
      <PillarTiles position="day" pillar={dayPillar} size={large ? 36 : 30} across={!large} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  chosen: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.field,
    borderColor: colors.tint,
    backgroundColor: colors.tint,
  },
}));
