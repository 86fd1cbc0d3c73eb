import { type ComponentProps, useState } from 'react';
import { ChoiceDrawer } from '@/components/ui/ChoiceDrawer';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/tokens';

type Props<Value> = Omit<ComponentProps<typeof ChoiceDrawer<Value>>, 'onClose'> & {
  /** In the drawer, above the options. */
  question?: string;
};

/** A row that opens its options, with the chosen one under it. */
export function ChoiceRow<Value>({ detail, question, ...choice }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <Column gap="none">
      <MenuRow title={choice.title} detail={detail} onPress={() => setOpen(true)} />
      {chosen && (
        <Row gap="xs" style={{ marginBottom: space.sm }}>
          <Icon name="checkmark-circle" tone="accent" size={16} />
          <Text variant="label" style={{ flex: 1 }}>
            {chosen.title}
          </Text>
        </Row>
      )}
      {open && <ChoiceDrawer {...choice} detail={question} onClose={() => setOpen(false)} />}
    </Column>
  );
}
