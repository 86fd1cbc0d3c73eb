import { calculateChart } from '@saju/engine';
import type { Client } from '@saju/records';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { birthOf } from '@saju/records';
import { agesText, lunarText, solarText } from '@/lib/chart/birth-text';
import { tagsOf } from '@/lib/forms/client-form';
import { correctionText } from '@/lib/chart/ledger';
import { dotted } from '@/lib/format';
import { placeName } from '@/lib/places';
import { radius, space } from '@/lib/tokens';
import { useToday } from '@/store/clock';
import { useWords } from '@/store/preferences';

/** Who the client is and when they were born. It runs from edge to edge, under the screen's header. */
export function ClientHero({ client }: { client: Client }) {
  const t = useWords();
  const { colors, large, narrow } = useTheme();
  const today = useToday();
  const lines = [
    dotted(solarText(t, client), placeName(t, client.placeId)),
    dotted(lunarText(t, client), correctionText(t, calculateChart(birthOf(client)), client.solarBirthDate)),
  ];
  const tags = tagsOf(client.memo);
  return (
    <LinearGradient colors={colors.soft} style={styles.hero} testID="hero">
      <Row gap="md">
        {!large && !narrow && <Avatar hero name={client.name} />}
        <Column fill gap="none">
          <Row wrap style={styles.who}>
            <Text role="heading" variant="headline">
              {client.name}
            </Text>
            <Text variant="detail" tone="secondary">
              {dotted(t.chart.genders[client.gender], agesText(t, client.solarBirthDate, today))}
            </Text>
          </Row>
          <Text variant="detail" tone="secondary">
            {lines.join('\n')}
          </Text>
        </Column>
      </Row>
      {(tags.length > 0 || client.phone !== '') && (
        <Row wrap gap="xs">
          {tags.map((tag) => (
            <Chip key={tag} label={tag} />
          ))}
          <Text variant="label" tone="secondary" selectable style={styles.phone}>
            {client.phone}
          </Text>
        </Row>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.sm,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.drawer,
    borderBottomRightRadius: radius.drawer,
  },
  who: { alignItems: 'baseline', rowGap: 0 },
  phone: { paddingHorizontal: space.xs },
});
