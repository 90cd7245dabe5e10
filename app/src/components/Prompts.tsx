import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { afterClosing } from './afterClosing';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { Toast, type ToastMessage } from './Toast';
import { TopmostProvider } from './Topmost';

interface Question {
  title: string;
  message: string;
  /** The confirming button's label. Without it the dialog only informs. */
  action?: string;
  cancel?: string;
  destructive?: boolean;
}

export interface Prompts {
  /** Resolves to true if the action was chosen. */
  confirm: (question: Question) => Promise<boolean>;
  toast: (message: string, action?: ToastMessage['action']) => void;
}

const PromptsContext = createContext<Prompts | null>(null);

export function usePrompts(): Prompts {
  const prompts = useContext(PromptsContext);
  if (!prompts) throw new Error('usePrompts needs a PromptsProvider');
  return prompts;
}

const TOAST_MS = 4_500;

type Asked = Question & { resolve: (confirmed: boolean) => void };

export function PromptsProvider({ children }: PropsWithChildren): ReactElement {
  const [questions, setQuestions] = useState<Asked[]>([]);
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const prompts = useMemo<Prompts>(
    () => ({
      confirm: question =>
        new Promise(resolve => setQuestions(waiting => [...waiting, { ...question, resolve }])),
      toast: (message, action) => setToast({ message, action }),
    }),
    [],
  );

  // Timed here, since a toast is mounted afresh whenever an overlay opens or closes.
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const [asked] = questions;
  const answer = (confirmed: boolean): void => {
    setQuestions(waiting => waiting.filter(question => question !== asked));
    afterClosing(() => asked?.resolve(confirmed));
  };
  const shown = (
    <>
      {toast && <Toast toast={toast} onChange={setToast} />}
      {asked && <QuestionDialog question={asked} onAnswer={answer} />}
    </>
  );

  return (
    <PromptsContext value={prompts}>
      <TopmostProvider content={shown}>{children}</TopmostProvider>
    </PromptsContext>
  );
}

function QuestionDialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer: (confirmed: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { title, message, action, cancel = action ? t('cancel') : t('ok'), destructive } = question;
  return (
    <Dialog title={title} onDismiss={() => onAnswer(false)}>
      <Text color="softText" style={styles.message}>
        {message}
      </Text>
      <View style={styles.buttons}>
        <Button
          look={action ? 'well' : 'ink'}
          label={cancel}
          style={styles.button}
          onPress={() => onAnswer(false)}
        />
        {action && (
          <Button
            look={destructive ? 'danger' : 'ink'}
            label={action}
            style={styles.button}
            onPress={() => onAnswer(true)}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  message: { fontSize: 15 },
  button: { minWidth: 88 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 10 },
});
