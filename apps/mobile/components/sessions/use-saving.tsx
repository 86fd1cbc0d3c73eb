import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { goBack } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { useLeaveGuard } from '@/components/ui/use-leave-guard';
import { useShortcut } from '@/components/ui/use-shortcut';
import { problemText, useOneAtATime } from '@/store/data/action';
import type { DraftedForm } from '@/store/sessions/drafted-form';
import { useWords } from '@/store/preferences';

/** How an editor's screen is saved and left. Save stays on it until the text is saved; Back is content with a draft. */
export function useSaving<Values extends FieldValues>(editor: DraftedForm<Values>, savedText: string) {
  const t = useWords();
  const { large } = useTheme();
  const [trapped, setTrapped] = useState(false);
  const left = useRef(false);

  async function save(asked: boolean) {
    const outcome = await editor.save(asked);
    setTrapped(outcome === 'lost');
    return outcome;
  }

  async function finish(navigate: () => void, asked: boolean) {
    const outcome = await save(asked);
    if (outcome === 'lost' || (outcome === 'draft' && asked)) return;
    navigate();
    if (outcome === 'saved') toast(savedText);
    if (outcome === 'draft') toast(t.sessions.keptAsDraft);
  }

  function leaveOnce(navigate: () => void) {
    if (left.current) return;
    left.current = true;
    navigate();
  }

  // Apart, so that Back is not dropped while a Save that was refused is still writing its draft.
  const saveAnd = useOneAtATime((navigate: () => void) => finish(navigate, true));
  const back = useOneAtATime((proceed: () => void) => finish(() => leaveOnce(proceed), false));
  const pastGuard = useLeaveGuard(true, back);
  const leave = () => leaveOnce(() => pastGuard(goBack));
  // Pressed by habit in mid-sentence, so the writing goes on.
  useShortcut('save', () => saveAnd(() => {}));

  return {
    /** Whether what is on the screen is now safe in the record. If not, the screen shows why. */
    settle: async (asked: boolean) => ['saved', 'unchanged'].includes(await save(asked)),
    saveAnd,
    leave,
    /** Save, after any `tools`. */
    footer: (tools?: ReactNode) => (
      <>
        {editor.failure !== undefined && (
          <Notice kind="error" text={`${t.sessions.notSaved} ${problemText(t, editor.failure)}`}>
            {trapped && <Button kind="quiet" label={t.sessions.leaveUnsaved} onPress={leave} />}
          </Notice>
        )}
        <Row wrap gap="xs">
          {tools}
          <View style={{ flexGrow: 1, flexBasis: large ? '100%' : 56 }}>
            <Button shortcut="main" label={t.common.save} onPress={() => saveAnd(leave)} />
          </View>
        </Row>
      </>
    ),
  };
}

export type Saving = ReturnType<typeof useSaving>;
