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
import { useAction } from '@/store/data/action';
import { publicApi } from '@/store/shell/open-practice';
import { useWords } from '@/store/preferences';
import { signIn } from '@/store/account/sign-in';

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);
/** Room for the whole email to be pasted. */
const LONGEST_PASTE = 500;

export function CodeStep({ email, onOtherEmail }: { email: string; onOtherEmail: () => void }) {
  const t = useWords();
  const styles = useStyles();
  const { colors } = useTheme();
  const cells = useRef<OtpInput>(null);

  /** With a code it signs in, and without one it asks for another. */
  const send = useAction((code?: string) => {
    const sent = code ? signIn(email, code) : publicApi.requestCode(email).then(() => toast(t.signIn.resent));
    return sent.finally(() => {
      cells.current?.setValue('');
      cells.current?.inputs[0]?.focus();
    });
  });

  /** The library's own handler drops any text with a space in it. */
  function onCellChange(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '');
    if (digits.length >= CODE_LENGTH) cells.current?.setValue(WHOLE_CODE.exec(text)?.[0] ?? digits.slice(-CODE_LENGTH));
    else cells.current?.onTextChange(digits, cells.current.state.focusedInput);
  }

  function onChange(text: string) {
    const code = text.slice(0, CODE_LENGTH);
    // Quick typing can land two digits in one cell, and they are spread out.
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
        maxLength={LONGEST_PASTE}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        allowFontScaling={false}
        onChangeText={onCellChange}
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
