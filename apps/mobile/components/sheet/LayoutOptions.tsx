import { useState } from 'react';
import { ProfileTextForm } from '@/components/account/ProfileTextForm';
import { Drawer } from '@/components/ui/Drawer';
import { Field } from '@/components/ui/Field';
import { MenuRow } from '@/components/ui/MenuRow';
import { Segmented } from '@/components/ui/Segmented';
import { Column } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { LANGUAGES } from '@/lib/i18n';
import { useProfile } from '@/store/shell/practice';
import { useWords } from '@/store/preferences';
import { type KeptLayout, useSheetLayout } from '@/store/sheet/sheet';

const SWITCHES = ['months', 'stages', 'stars', 'relations', 'ledger'] as const;
const FOOT = ['displayName', 'contactLine'] as const;

interface Props {
  /** Only an exact birth time has one. */
  hasLedger: boolean;
  onChange: (changes: Partial<KeptLayout>) => void;
}

/** The choices that are remembered from one sheet to the next. */
export function LayoutOptions({ hasLedger, onChange }: Props) {
  const t = useWords();
  const layout = useSheetLayout();
  const profile = useProfile();
  const [editing, setEditing] = useState<(typeof FOOT)[number]>();
  const close = () => setEditing(undefined);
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
        {FOOT.map((field) => (
          <MenuRow
            key={field}
            title={t.account[field]}
            detail={profile[field] || t.account.notSet}
            onPress={() => setEditing(field)}
          />
        ))}
      </Column>
      {editing && (
        <Drawer title={t.account[editing]} onClose={close}>
          <ProfileTextForm field={editing} onSaved={close} />
        </Drawer>
      )}
    </Column>
  );
}
