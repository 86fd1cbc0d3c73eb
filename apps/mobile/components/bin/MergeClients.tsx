import { exactness } from '@saju/intake/typed';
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
import { birthBeside } from '@/lib/chart/birth-beside';
import { dotted } from '@/lib/format';
import { useClientMending } from '@/store/bin/bin';
import { useClient } from '@/store/clients/clients';
import { useWords } from '@/store/preferences';

type ChoiceProps = { client: Client; beside: Client; chosen: boolean; onPress: () => void };

function BirthChoice({ client, beside, chosen, onPress }: ChoiceProps) {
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
              {birthBeside(t, client, beside)}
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

function ChooseBirth({ client, other, onDone, onCancel }: Props & { other: Client; onCancel: () => void }) {
  const t = useWords();
  const { merge } = useClientMending(client.id);
  const [birthOfId, setBirthOfId] = useState(exactness(other) > exactness(client) ? other.id : client.id);
  async function confirm() {
    await merge(other.id, birthOfId);
    onDone();
    toast(t.takingBack.merged);
  }
  const choice = (one: Client, beside: Client) => (
    <BirthChoice client={one} beside={beside} chosen={one.id === birthOfId} onPress={() => setBirthOfId(one.id)} />
  );
  return (
    <Confirm
      detail={t.takingBack.mergeDetail(client.name, other.name)}
      action={t.takingBack.merge}
      onConfirm={confirm}
      onCancel={onCancel}
    >
      <Field label={t.takingBack.whichBirth}>
        <Column gap="sm" role="radiogroup" aria-label={t.takingBack.whichBirth}>
          {choice(client, other)}
          {choice(other, client)}
        </Column>
      </Field>
    </Confirm>
  );
}

function WithOther({ otherId, ...props }: Props & { otherId: string; onCancel: () => void }) {
  return <Loaded from={useClient(otherId)}>{(other) => <ChooseBirth {...props} other={other} />}</Loaded>;
}

/** The body of a tall drawer: choose the client who is the same person, and then whose birth is right. */
export function MergeClients(props: Props) {
  const [otherId, setOtherId] = useState<string>();
  return otherId ? (
    <WithOther {...props} otherId={otherId} onCancel={() => setOtherId(undefined)} />
  ) : (
    <ClientPicker taken={[props.client.id]} onPick={({ id }) => setOtherId(id)} />
  );
}
