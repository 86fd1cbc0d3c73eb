import { StyleSheet } from 'react-native';
import { PillarTiles } from '@/components/chart/PillarTiles';
import { tagsText } from '@/components/clients/ClientItem';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Marked } from '@/components/ui/Marked';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { lunarText } from '@/lib/chart/birth-text';
import { dotted } from '@/lib/format';
import { space } from '@/lib/tokens';
import { useWords } from '@/store/preferences';
import type { SessionHit } from '@/store/search/search';
import { useFoundSession } from './use-found-session';

/** A session found among everyone's: whose it is, and then the words that matched. */
export function SessionResult({ hit }: { hit: SessionHit }) {
  const t = useWords();
  const { large } = useTheme();
  const { name, gender, calendarInput, solarBirthDate, memo, dayPillar, topic, snippet, conflictCopy } = hit;
  const { when, open } = useFoundSession(hit);
  const birth = calendarInput === 'lunar' ? lunarText(t, hit) : solarBirthDate;
  return (
    <Touchable testID="session" onPress={open} style={styles.target}>
      <Card style={styles.card}>
        <Row>
          <Column fill gap="none">
            <Text variant="strong" numberOfLines={2}>
              {name}
              {topic.text && ' · '}
              <Marked {...topic} />
            </Text>
            <Text variant="detail" tone="secondary">
              {dotted(t.chart.genders[gender], birth, tagsText(memo))}
            </Text>
          </Column>
          <PillarTiles position="day" pillar={dayPillar} size={28} across={!large} />
        </Row>
        <Text variant="detail">
          <Text variant="label" tone="muted">
            {`${when} `}
          </Text>
          <Marked {...snippet} />
        </Text>
        {conflictCopy && (
          <Row>
            <Chip label={t.sessions.conflictCopy} />
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: space.xs },
  card: { gap: space.xs, paddingVertical: 14 },
});
