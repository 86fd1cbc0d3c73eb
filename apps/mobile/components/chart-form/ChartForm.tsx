import { differingPositions } from '@saju/engine';
import type { Client } from '@saju/records';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { ChartPair } from '@/components/chart/ChartPair';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Field } from '@/components/ui/Field';
import { FieldPair } from '@/components/ui/FieldPair';
import { goBack, Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Pinned, Screen } from '@/components/ui/Screen';
import { Scroll } from '@/components/ui/Scroll';
import { Segmented } from '@/components/ui/Segmented';
import { Drawer } from '@/components/ui/Drawer';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import type { ClientFormValues } from '@/lib/forms/client-form';
import { useAction } from '@/store/action';
import { saveWithinPlan } from '@/store/plan';
import { useDb } from '@/store/practice';
import { useWords } from '@/store/preferences';
import { BirthDateFields } from './BirthDateFields';
import { BirthPreview } from './BirthPreview';
import { BirthTimeFields } from './BirthTimeFields';
import { DuplicateNotice } from './DuplicateNotice';
import { PlaceFields } from './PlaceFields';
import { TagFields } from './TagFields';
import { useClientForm } from './use-client-form';

const TEXT_FIELDS = ['name', 'date', 'time', 'longitude', 'nextTag', 'phone'] as const;

/** Add chart, or Edit chart when given the client being `edited`. */
export function ChartForm({ start, edited }: { start: ClientFormValues; edited?: Client }) {
  const t = useWords();
  const db = useDb();
  const [id] = useState(() => edited?.id ?? randomUUID());
  const form = useClientForm(start);
  const [leaving, setLeaving] = useState<{ proceed: () => void }>();
  const leave = useLeaveGuard(form.isDirty, (proceed) => setLeaving({ proceed }));

  const save = useAction(
    form.handleSubmit(
      async (fields) => {
        if (!(await saveWithinPlan(db, { id, ...fields }))) return router.push('/paywall');
        leave(edited ? goBack : () => router.replace(`/client/${id}`));
      },
      (errors) => form.focus(TEXT_FIELDS.find((name) => errors[name]) ?? 'name'),
    ),
  );
  const after = form.preview?.chart.pillars;
  const genderProblem = form.isSubmitted ? form.problems.gender : undefined;

  return (
    <Screen
      footer={
        <>
          {save.problem && <Notice kind="error" text={save.problem} />}
          <Button label={t.common.save} onPress={save.run} />
        </>
      }
    >
      <Header title={edited ? t.form.edit : t.form.add} />
      <Pinned>
        <BirthPreview preview={form.preview} />
      </Pinned>
      <Scroll>
        <FieldPair share={t.language === 'ko' ? 0.62 : 0.52}>
          <TextField label={t.form.name} autoFocus={!edited} autoCorrect={false} {...form.textField('name', 'date')} />
          <Field label={t.form.gender} error={genderProblem}>
            <Segmented
              label={t.form.gender}
              value={form.values.gender}
              invalid={!!genderProblem}
              onChange={(gender) => form.set({ gender })}
              options={(['M', 'F'] as const).map((value) => ({ value, label: t.chart.genders[value] }))}
              style={{ minHeight: 56 }}
            />
          </Field>
        </FieldPair>
        {edited && form.values.gender !== edited.gender && <Notice kind="caution" text={t.form.genderChanged} />}
        <BirthDateFields form={form} />
        <BirthTimeFields form={form} />
        <DuplicateNotice id={id} name={form.values.name} solarBirthDate={form.preview?.fields.solarBirthDate} />
        {edited && after && differingPositions(edited.pillars, after).length > 0 && (
          <ChartPair
            charts={[
              { title: t.form.before, pillars: edited.pillars, testID: 'before' },
              { title: t.form.after, pillars: after, testID: 'after' },
            ]}
          />
        )}
        <PlaceFields form={form} />
        <TagFields form={form} />
        <TextField label={t.form.phone} inputMode="tel" {...form.textField('phone')} />
      </Scroll>
      {leaving && (
        <Drawer title={t.form.discardTitle} onClose={() => setLeaving(undefined)}>
          <Confirm
            detail={t.form.discardDetail}
            action={t.form.discard}
            onConfirm={leaving.proceed}
            onCancel={() => setLeaving(undefined)}
          />
        </Drawer>
      )}
    </Screen>
  );
}
