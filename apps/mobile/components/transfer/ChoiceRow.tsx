import { type ComponentProps, useState } from 'react';
import { Column } from '@/components/ui/Flex';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/tokens';
import { ChoiceDrawer } from './ChoiceDrawer';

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
        <Text variant="label" tone="accent" style={{ marginBottom: space.sm }}>
          {chosen.title}
        </Text>
      )}
      {open && <ChoiceDrawer {...choice} detail={question} onClose={() => setOpen(false)} />}
    </Column>
  );
}
