import type { Client } from '@saju/records';
import { LinearGradient } from 'expo-linear-gradient';
import { Linking, StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { Touchable } from '@/components/ui/Touchable';
import { agesText, lunarText, solarText } from '@/lib/chart/birth-text';
import { chartOf } from '@/lib/chart/chart-of';
import { correctionText } from '@/lib/chart/ledger';
import { type PhonePart, phoneParts } from '@/lib/chart/phone-numbers';
import { SCHOOL_PARTS, schoolName } from '@/lib/chart/school';
import { animalName } from '@/lib/chart/stars';
import { dotted, firstWords } from '@/lib/format';
import { tagsOf } from '@/lib/forms/client-form';
import { placeName } from '@/lib/places';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import { useToday } from '@/store/shell/clock';
import { useWords } from '@/store/preferences';
import { useShownStars } from '@/store/chart/reading';

const MOST_TAGS = 6;
const LONGEST_TAG = 20;

function Tags({ tags }: { tags: string[] }) {
  const more = tags.length - MOST_TAGS;
  return (
    <>
      {tags.slice(0, MOST_TAGS).map((tag, index) => (
        <Chip key={index} label={firstWords(tag, LONGEST_TAG)} />
      ))}
      {more > 0 && <Chip label={`+${more}`} />}
    </>
  );
}

function Phone({ text, dial }: PhonePart) {
  const t = useWords();
  if (!dial)
    return (
      <Text variant="detail" tone="secondary">
        {text}
      </Text>
    );
  const call = () => Linking.openURL(`tel:${dial}`).catch(() => toast(t.chart.cannotCall));
  return (
    <Touchable role="link" aria-label={t.chart.call(text)} onPress={call} style={styles.call}>
      <Icon name="call-outline" size={16} tone="accent" />
      <Text variant="label" tone="accent">
        {text}
      </Text>
    </Touchable>
  );
}

/** Who the client is and when they were born. It runs from edge to edge under the screen's header, or stands `plain` in it. */
export function ClientHero({ client, plain }: { client: Client; plain?: boolean }) {
  const t = useWords();
  const { colors, large, narrow } = useTheme();
  const today = useToday();
  const stars = useShownStars();
  const chart = chartOf(client);
  const tags = tagsOf(client.memo);
  // With an exact time the correction is named beside that time.
  const school = schoolName(t, client.school, chart?.correction ? ['ratHour', 'startingAge'] : SCHOOL_PARTS);
  const lines = [
    dotted(solarText(t, client), placeName(t, client.placeId), animalName(t, chart?.pillars ?? client.pillars, stars)),
    dotted(lunarText(t, client), chart && correctionText(t, chart, client.solarBirthDate), school),
  ];
  const name = (
    <>
      <Text role="heading" variant="headline">
        {client.name}
      </Text>
      <Text variant="detail" tone="secondary">
        {dotted(t.chart.genders[client.gender], agesText(t, client.solarBirthDate, today))}
      </Text>
    </>
  );
  const contact = (tags.length > 0 || client.phone !== '') && (
    <Row wrap gap="xs" style={styles.contact}>
      <Tags tags={tags} />
      {phoneParts(client.phone).map((part, index) => (
        <Phone key={index} {...part} />
      ))}
    </Row>
  );
  if (plain)
    return (
      <Column fill gap="none" testID="hero">
        <Row wrap style={styles.line}>
          {name}
          {contact}
        </Row>
        <Text variant="detail" tone="secondary">
          {dotted(...lines)}
        </Text>
      </Column>
    );
  return (
    <LinearGradient colors={colors.soft} style={styles.hero} testID="hero">
      <Row gap="md">
        {/* English lines need the whole width. */}
        {!large && !narrow && t.language === 'ko' && <Avatar hero name={client.name} />}
        <Column fill gap="none">
          <Row wrap style={styles.who}>
            {name}
          </Row>
          <Text variant="detail" tone="secondary">
            {lines.join('\n')}
          </Text>
        </Column>
      </Row>
      {contact}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.xs,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.sm,
    borderBottomLeftRadius: radius.drawer,
    borderBottomRightRadius: radius.drawer,
  },
  line: { minHeight: TOUCH_TARGET, rowGap: 0, alignContent: 'center' },
  contact: { flexShrink: 1 },
  who: { alignItems: 'baseline', rowGap: 0 },
  call: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.xs },
});
