import { ProfileTextRow } from '@/components/account/ProfileTextRow';
import { Field } from '@/components/ui/Field';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { LANGUAGES } from '@/lib/i18n';
import { useWords } from '@/store/preferences';
import { type KeptLayout, useSheetLayout } from '@/store/sheet/sheet';

const SWITCHES = ['months', 'stages', 'stars', 'relations', 'ledger'] as const;

interface Props {
  /** Only an exact birth time has one. */
  hasLedger: boolean;
  onChange: (changes: Partial<KeptLayout>) => void;
}

/** The choices that are remembered from one sheet to the next. */
export function LayoutOptions({ hasLedger, onChange }: Props) {
  const t = useWords();
  const layout = useSheetLayout();
  return (
    <Column>
      <Column gap="none">
        {SWITCHES.filter((name) => hasLedger || name !== 'ledger').map((name) => (
          <Toggle
            key={name}
            label={t.sheet.switches[name]}
            value={layout[name]}
            onChange={(value) => onChange({ [name]: value })}
          />
        ))}
      </Column>
      <Field label={t.sheet.language}>
        <Segmented
          label={t.sheet.language}
          value={layout.language ?? t.language}
          onChange={(language) => onChange({ language: language === t.language ? null : language })}
          options={LANGUAGES.map((value) => ({ value, label: t.account.languages[value] }))}
        />
      </Field>
      <Column gap="none">
        <ProfileTextRow plain field="displayName" />
        <ProfileTextRow plain field="contactLine" />
      </Column>
    </Column>
  );
}
