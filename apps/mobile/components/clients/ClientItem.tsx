import { ages } from '@saju/engine';
import { router } from 'expo-router';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Avatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { ClientRow } from '@/db/client-list';
import { lunarText } from '@/lib/chart/birth-text';
import { dotted, localDate } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useToday } from '@/store/clock';
import { useWords } from '@/store/preferences';

interface Props {
  client: ClientRow;
  /** Namesakes always show their last visit; others only when asked. */
  showsVisit?: boolean;
  /** Why a search found this client, where the row would not show it. */
  reason?: string;
  /** In place of opening the client. */
  onPress?: () => void;
}

export function ClientItem({ client, showsVisit, reason, onPress }: Props) {
  const t = useWords();
  const styles = useStyles();
  const { large, narrow } = useTheme();
  const { id, name, gender, solarBirthDate, calendarInput, dayPillar, hasNamesake, lastConsultedAt } = client;
  const age = ages(solarBirthDate, useToday());
  const visit = lastConsultedAt ? t.clients.lastVisit(localDate(lastConsultedAt)) : t.clients.noVisit;
  const asGiven = calendarInput === 'lunar' && lunarText(t, client);
  const extra = dotted(asGiven, reason !== asGiven && reason, (hasNamesake || showsVisit) && visit);
  return (
    <Touchable testID="client" onPress={onPress ?? (() => router.push(`/client/${id}`))} style={styles.row}>
      {!large && !narrow && <Avatar name={name} />}
      <Column fill gap="none">
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" tone="secondary">
          {dotted(t.chart.genders[gender], solarBirthDate, age && t.chart.age(age.international))}
        </Text>
        {extra ? (
          <Text variant="detail" tone="muted">
            {extra}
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
}));
