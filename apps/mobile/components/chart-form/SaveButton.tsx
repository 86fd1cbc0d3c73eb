import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { goBack } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { degrees } from '@/lib/chart/ledger';
import type { ReadEntry } from '@/lib/forms/client-form';
import { useUnloadQuestion } from '@/lib/platform/unload-question';
import { useAction } from '@/store/data/action';
import type { ClientForm } from '@/store/chart-form/client-form';
import { type Saved, useSaveForm } from '@/store/chart-form/save-form';
import { useWords } from '@/store/preferences';
import { farFromCity } from './PlaceFields';

interface Question {
  title: string;
  detail: string;
  action: string;
  harmless?: boolean;
  onConfirm: () => void;
}

interface Props {
  form: ClientForm;
  /** What to do with the clients that were added, in place of opening them. It gives the way on. */
  onAdded?: (ids: string[]) => Promise<() => void>;
}

const openSaved =
  ({ clientIds: [id], groupId }: Saved) =>
  () =>
    router.replace(groupId ? `/group/${groupId}` : `/client/${id}`);

/** The form's two ways out: Save, and the question before anything typed is dropped. */
export function SaveButton({ form, onAdded }: Props) {
  const t = useWords();
  const { dirty, store } = form;
  const write = useSaveForm(form);
  const [question, ask] = useState<Question>();
  const closing = (navigate: () => void) => () => {
    store.setState({ closed: true });
    navigate();
  };
  useUnloadQuestion(dirty);
  const leave = useLeaveGuard(dirty, (proceed) =>
    ask({
      title: t.form.discardTitle,
      detail: t.form.discardDetail,
      action: t.form.discard,
      onConfirm: closing(proceed),
    }),
  );

  const save = useAction(async (people: ReadEntry[]) => {
    ask(undefined);
    const saved = await write(people, { grouped: !onAdded });
    if (!saved) return router.push('/paywall?for=client');
    leave(closing(form.edited ? goBack : ((await onAdded?.(saved.clientIds)) ?? openSaved(saved))));
  });

  const submit = () =>
    form.submit((people) => {
      const { birth, values } = people.find((person) => person.birth.farLongitude !== undefined) ?? {};
      if (birth?.farLongitude === undefined || !values) return save.run(people);
      const title = t.form.longitudeFarTitle(degrees(birth.farLongitude));
      const detail = farFromCity(t, values.placeId);
      ask({ title, detail, action: t.form.keepLongitude, harmless: true, onConfirm: () => save.run(people) });
    });
  useFocusEffect(() => {
    if (!store.getState().saveAsked) return;
    store.setState({ saveAsked: false });
    void submit();
  });

  const ticked = form.people.filter(({ values }) => !form.values.leftOut.includes(values.id));
  const opens = ticked.length === 1 && ticked[0]?.said && ticked[0].sameId;
  const label = opens ? t.form.openDuplicate : ticked.length > 1 ? t.paste.saveAll(ticked.length) : t.common.save;
  return (
    <>
      {save.problem && <Notice kind="error" text={save.problem} />}
      <Button label={label} disabled={ticked.length === 0} onPress={submit} />
      {question && (
        <Drawer title={question.title} onClose={() => ask(undefined)}>
          <Confirm {...question} onCancel={() => ask(undefined)} />
        </Drawer>
      )}
    </>
  );
}
