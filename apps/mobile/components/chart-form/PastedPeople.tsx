import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { dotted } from '@/lib/format';
import { firstProblem } from '@/lib/forms/client-form';
import { radius, space, TOUCH_TARGET } from '@/lib/tokens';
import type { ClientForm } from '@/store/chart-form/client-form';
import { useWords } from '@/store/preferences';
import { OtherTime } from './OtherTime';

/** The people of a message that names several: a tick for each who is saved, and a tap to show their fields. */
export function PastedPeople({ form: { people, values, formControl } }: { form: ClientForm }) {
  const t = useWords();
  const styles = useStyles();
  const { at, leftOut } = values;
  if (people.length < 2) return people[0]?.sameId ? <OtherTime person={people[0]} /> : null;
  const tick = (id: string, on: boolean) =>
    formControl.setValue('leftOut', on ? leftOut.filter((other) => other !== id) : [...leftOut, id]);
  return (
    <Column gap="xs">
      {people.map((person, index) => {
        const { id, name, gender, calendar, leap, date, time } = person.values;
        const title = name || t.paste.nameless(index + 1);
        const ticked = !leftOut.includes(id);
        const status = person.sameId ? t.paste.known : ticked && firstProblem(person);
        const leapMonth = calendar === 'lunar' && leap && t.form.leapMonth;
        return (
          <View key={id} testID="person" style={[styles.row, index === at && styles.shown]}>
            <Touchable
              role="checkbox"
              aria-label={title}
              aria-checked={ticked}
              onPress={() => tick(id, !ticked)}
              style={styles.tick}
            >
              <Icon
                name={ticked ? 'checkmark-circle' : 'radio-button-off'}
                tone={ticked ? 'accent' : 'muted'}
                size={24}
              />
            </Touchable>
            <Touchable
              aria-expanded={index === at}
              onPress={() => formControl.setValue('at', index)}
              style={styles.person}
            >
              <Row wrap style={styles.line}>
                <Text variant="strong">{title}</Text>
                <Text variant="detail" tone="secondary">
                  {dotted(
                    gender && t.chart.genders[gender],
                    calendar && t.chart[calendar],
                    leapMonth,
                    `${date} ${time}`.trim(),
                  )}
                </Text>
              </Row>
              {status && (
                <Text variant="detail" tone={person.sameId ? 'secondary' : 'caution'}>
                  {status}
                </Text>
              )}
              {person.sameId && <OtherTime person={person} />}
            </Touchable>
          </View>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderRadius: radius.field, borderWidth: 1.5, borderColor: colors.line },
  shown: { borderColor: colors.accent, backgroundColor: colors.tint },
  tick: { width: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  person: { flex: 1, justifyContent: 'center', paddingVertical: space.sm, paddingRight: space.md },
  line: { rowGap: 0 },
}));
