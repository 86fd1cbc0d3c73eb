import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import type { Joining } from '@/components/groups/use-joining';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { Column, Row } from '@/components/ui/Flex';
import { goBack } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/components/ui/theme';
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

const openSaved =
  ({ clientIds: [id], groupId }: Saved) =>
  () =>
    router.replace(groupId ? `/group/${groupId}` : `/client/${id}`);

/** The form's two ways out: Save, and the question before anything typed is dropped. */
export function SaveButton({ form, joining }: { form: ClientForm; joining?: Joining }) {
  const t = useWords();
  const { dirty, store } = form;
  const write = useSaveForm(form);
  const [question, ask] = useState<Question>();
  const [picking, setPicking] = useState(false);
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
    const saved = await write(people, { grouped: !joining });
    if (!saved) return router.push('/paywall?for=client');
    leave(closing(form.edited ? goBack : ((await joining?.join(saved.clientIds)) ?? openSaved(saved))));
  });

  const takeKnown = useAction(async (id: string) => leave(closing(await joining!.join([id]))));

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
  const knownId = ticked.length === 1 ? ticked[0]?.sameId : undefined;
  const isPasted = Boolean(ticked[0]?.said);
  const opening = joining ? t.groups.useClient : t.form.openDuplicate;
  const label = knownId && isPasted ? opening : ticked.length > 1 ? t.paste.saveAll(ticked.length) : t.common.save;
  const problem = save.problem ?? takeKnown.problem;
  const fill = !useTheme().large;
  const Buttons = fill ? Row : Column;
  return (
    <>
      {problem && <Notice kind="error" text={problem} />}
      {joining && knownId && !isPasted ? (
        <Buttons gap="sm">
          <Button fill={fill} kind="secondary" label={t.groups.saveAnother} onPress={submit} />
          <Button fill={fill} shortcut="save" label={t.groups.useClient} onPress={() => takeKnown.run(knownId)} />
        </Buttons>
      ) : (
        <Buttons gap="sm">
          {joining?.picker && (
            <Button fill={fill} kind="secondary" label={t.clients.choose} onPress={() => setPicking(true)} />
          )}
          <Button fill={fill} shortcut="save" label={label} disabled={ticked.length === 0} onPress={submit} />
        </Buttons>
      )}
      {picking &&
        joining?.picker?.(
          () => setPicking(false),
          (navigate) => leave(closing(navigate)),
        )}
      {question && (
        <Drawer title={question.title} onClose={() => ask(undefined)}>
          <Confirm {...question} onCancel={() => ask(undefined)} />
        </Drawer>
      )}
    </>
  );
}
