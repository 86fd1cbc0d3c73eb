import { setStringAsync } from 'expo-clipboard';
import { Button } from '@/components/ui/Button';
import { toast } from '@/components/ui/Toasts';
import { useWords } from '@/store/preferences';

/** Puts the text for the client on the clipboard, to paste into a message. */
export function CopyButton({ text }: { text: string }) {
  const t = useWords();
  const copy = async () => {
    const copied = await setStringAsync(text).catch(() => false);
    toast(copied ? t.sheet.copied : t.sheet.notCopied);
  };
  return <Button kind="quiet" label={t.sheet.copy} onPress={copy} />;
}
