import { clientContent, type Defaults, pillarsText, type ReadClient } from '@saju/intake';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { Avatar } from '@/components/ui/Avatar';
import { SectionTitle } from '@/components/ui/Header';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { lunarText, solarText } from '@/lib/chart/birth-text';
import { dotted } from '@/lib/format';
import { placeName } from '@/lib/places';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';

function Sample({ client, defaults }: { client: ReadClient; defaults: Defaults }) {
  const t = useWords();
  const styles = useStyles();
  const { large, narrow } = useTheme();
  const stored = clientContent(client, '', defaults);
  const { name, gender, calendarInput, pillars, placeId } = stored;
  const visits = client.sessions.length > 0 && t.transfer.visits(client.sessions.length);
  return (
    <Row testID="sample" gap="md" style={styles.row}>
      {!large && !narrow && <Avatar name={name} />}
      <Column fill gap="none">
        <Text variant="heading">{name}</Text>
        <Text variant="detail" tone="secondary">
          {dotted(t.chart.genders[gender], solarText(t, stored), client.place && placeName(t, placeId))}
        </Text>
        {calendarInput === 'lunar' && (
          <Text variant="detail" tone="secondary">
            {lunarText(t, stored)}
          </Text>
        )}
        <Text variant="detail" tone="muted">
          {dotted(pillarsText(pillars), visits)}
        </Text>
      </Column>
      {!large && <PillarTiles position="day" pillar={pillars.day} size={30} across />}
    </Row>
  );
}

/** The first new clients, with a lunar birth among them if there is one. */
export function Samples({ clients, defaults }: { clients: ReadClient[]; defaults: Defaults }) {
  const t = useWords();
  if (clients.length === 0) return null;
  const lunar = clients.find(({ calendarInput }) => calendarInput === 'lunar');
  const samples = [...new Set([...clients.slice(0, 2), lunar, clients[2]])].filter((client) => !!client).slice(0, 3);
  const placeless = clients.filter(({ place }) => !place).length;
  return (
    <Column gap="xs">
      <SectionTitle title={t.transfer.samples} />
      {samples.map((client, index) => (
        <Sample key={index} client={client} defaults={defaults} />
      ))}
      {placeless > 0 && (
        <Text variant="detail" tone="secondary">
          {t.transfer.atDefaultPlace(placeless, placeName(t, defaults.place.id))}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingVertical: space.sm, borderBottomWidth: 1, borderColor: colors.line },
}));
