import { router, useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Confirm } from '@/components/ui/Confirm';
import { Drawer } from '@/components/ui/Drawer';
import { goBack } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { degrees } from '@/lib/chart/ledger';
import { useUnloadQuestion } from '@/lib/platform/unload-question';
import { useAction } from '@/store/data/action';
import { type OpenForm, useSaveForm } from '@/store/chart-form/client-form';
import { TEXT_FIELDS, useFormPart } from '@/store/chart-form/client-form-state';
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
  open: OpenForm;
  /** What else to do with a client that was added. It gives the way on. */
  onAdded?: (id: string) => Promise<() => void>;
}

/** The form's two ways out: Save, and the question before anything typed is dropped. */
export function SaveButton({ open, onAdded }: Props) {
  const t = useWords();
  const { form, id } = open;
  const write = useSaveForm(open);
  const [question, ask] = useState<Question>();
  const dirty = useFormPart(form, (state) => state.dirty);
  const closing = (navigate: () => void) => () => {
    form.store.setState({ closed: true });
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

  const save = useAction(async () => {
    ask(undefined);
    if (!(await write())) return router.push('/paywall?for=client');
    const onward = form.edited ? goBack : await onAdded?.(id);
    leave(closing(onward ?? (() => router.replace(`/client/${id}`))));
  });

  const submit = () => {
    form.reread(t);
    form.store.setState({ submitted: true, saveAsked: false });
    const { problems, birth, values } = form.store.getState();
    if (Object.values(problems).some(Boolean)) {
      form.focus(TEXT_FIELDS.find((name) => problems[name]) ?? (problems.place ? 'longitude' : 'name'));
    } else if (birth.farLongitude === undefined) save.run();
    else {
      const title = t.form.longitudeFarTitle(degrees(birth.farLongitude));
      const detail = farFromCity(t, values.placeId);
      ask({ title, detail, action: t.form.keepLongitude, harmless: true, onConfirm: save.run });
    }
  };
  useFocusEffect(() => {
    if (form.store.getState().saveAsked) submit();
  });

  return (
    <>
      {save.problem && <Notice kind="error" text={save.problem} />}
      <Button label={t.common.save} onPress={submit} />
      {question && (
        <Drawer title={question.title} onClose={() => ask(undefined)}>
          <Confirm {...question} onCancel={() => ask(undefined)} />
        </Drawer>
      )}
    </>
  );
}
