import { CODE_LENGTH } from '@saju/records';
import { useRef } from 'react';
import OtpInput from 'react-native-otp-textinput';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { themedStyles, useTheme } from '@/components/ui/theme';
import { toast } from '@/components/ui/Toasts';
import { isUnreachable } from '@/lib/api/failure';
import { radius } from '@/lib/tokens';
import { useAction } from '@/store/action';
import { publicApi } from '@/store/open-practice';
import { useWords } from '@/store/preferences';
import { signIn } from '@/store/sign-in';

export function CodeStep({ email, onOtherEmail }: { email: string; onOtherEmail: () => void }) {
  const t = useWords();
  const styles = useStyles();
  const { colors } = useTheme();
  const cells = useRef<OtpInput>(null);

  /** With a code it signs in, and without one it asks for another. */
  const send = useAction(async (code?: string) => {
    try {
      if (code) return await signIn(email, code);
      await publicApi.requestCode(email);
      toast(t.signIn.resent);
    } finally {
      cells.current?.setValue('');
      cells.current?.inputs[0]?.focus();
    }
  });

  function onChange(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    // A pasted or auto-filled code lands in one cell, and is spread over all of them.
    if (cells.current?.state.otpText.some((cell) => cell.length > 1)) cells.current.setValue(code);
    else if (code.length === CODE_LENGTH) send.run(code);
  }

  return (
    <>
      <Text tone="secondary">{t.signIn.sentTo(email)}</Text>
      <OtpInput
        ref={cells}
        autoFocus
        aria-label={t.signIn.code}
        inputCount={CODE_LENGTH}
        maxLength={CODE_LENGTH}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        allowFontScaling={false}
        handleTextChange={onChange}
        // The library's own key handler fails on Backspace beside a cell that was never filled.
        onKeyPress={({ nativeEvent }) => {
          const { otpText = [], focusedInput = 0 } = cells.current?.state ?? {};
          if (nativeEvent.key !== 'Backspace' || otpText[focusedInput]) return;
          cells.current?.inputs[focusedInput - 1]?.focus();
        }}
        tintColor={colors.accent}
        offTintColor={colors.line}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
      {send.problem && <Notice kind="error" text={isUnreachable(send.error) ? t.signIn.offline : send.problem} />}
      <Button kind="secondary" label={t.signIn.resend} onPress={() => send.run()} busy={send.busy} />
      <Button kind="quiet" label={t.signIn.otherEmail} onPress={onOtherEmail} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cells: { gap: 6 },
  cell: {
    flex: 1,
    minWidth: 0,
    height: 56,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.sm,
    backgroundColor: colors.field,
    color: colors.text,
    fontWeight: '700',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
