import type { Client } from '@saju/records';
import { useState } from 'react';
import { MiniChart } from '@/components/chart/MiniChart';
import { ClientPicker } from '@/components/clients/ClientPicker';
import { Card } from '@/components/ui/Card';
import { Confirm } from '@/components/ui/Confirm';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Loaded } from '@/components/ui/Loaded';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { Touchable } from '@/components/ui/Touchable';
import { lunarText, solarText } from '@/lib/chart/birth-text';
import { dotted } from '@/lib/format';
import { placeName } from '@/lib/places';
import { useClientMending } from '@/store/bin/bin';
import { useClient } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';

function BirthChoice({ client, chosen, onPress }: { client: Client; chosen: boolean; onPress: () => void }) {
  const t = useWords();
  const { colors } = useTheme();
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={onPress}>
      <Card style={chosen && { borderColor: colors.accent }}>
        <Row wrap spread>
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Row>
              <Icon name={chosen ? 'radio-button-on' : 'radio-button-off'} tone={chosen ? 'accent' : 'muted'} />
              <Text variant="strong">{dotted(client.name, t.chart.genders[client.gender])}</Text>
            </Row>
            <Text variant="detail" tone="secondary">
              {solarText(t, client)}
            </Text>
            <Text variant="detail" tone="secondary">
              {dotted(lunarText(t, client), placeName(t, client.placeId))}
            </Text>
          </Column>
          <MiniChart pillars={client.pillars} size={26} />
        </Row>
      </Card>
    </Touchable>
  );
}

interface Props {
  /** The one who stays. */
  client: Client;
  onDone: () => void;
}

function ChooseBirth({ client, otherId, onDone, onCancel }: Props & { otherId: string; onCancel: () => void }) {
  const t = useWords();
  const { merge } = useClientMending(client.id);
  const [birthOfId, setBirthOfId] = useState(client.id);
  async function confirm() {
    await merge(otherId, birthOfId);
    onDone();
    toast(t.takingBack.merged);
  }
  return (
    <Loaded from={useClient(otherId)}>
      {(other) => (
        <Confirm
          harmless
          detail={t.takingBack.mergeDetail(client.name, other.name)}
          action={t.takingBack.merge}
          onConfirm={confirm}
          onCancel={onCancel}
        >
          <Field label={t.takingBack.whichBirth}>
            <Column gap="sm" role="radiogroup" aria-label={t.takingBack.whichBirth}>
              {[client, other].map((one) => (
                <BirthChoice
                  key={one.id}
                  client={one}
                  chosen={one.id === birthOfId}
                  onPress={() => setBirthOfId(one.id)}
                />
              ))}
            </Column>
          </Field>
        </Confirm>
      )}
    </Loaded>
  );
}

/** The body of a tall drawer: choose the client who is the same person, and then whose birth is right. */
export function MergeClients(props: Props) {
  const [otherId, setOtherId] = useState<string>();
  return otherId ? (
    <ChooseBirth {...props} otherId={otherId} onCancel={() => setOtherId(undefined)} />
  ) : (
    <ClientPicker taken={[props.client.id]} onPick={({ id }) => setOtherId(id)} />
  );
}
