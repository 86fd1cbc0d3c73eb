import { Chip } from './Chip';
import { Field } from './Field';
import { Row } from './Flex';

interface Props<Value> {
  label: string;
  values: Value[];
  labelOf: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One choice among a few short ones, as chips that wrap. */
export function ChipChoice<Value extends string | number>({ label, values, labelOf, chosen, onChoose }: Props<Value>) {
  return (
    <Field label={label}>
      <Row wrap gap="xs" role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <Chip key={value} label={labelOf(value)} selected={value === chosen} onPress={() => onChoose(value)} />
        ))}
      </Row>
    </Field>
  );
}
