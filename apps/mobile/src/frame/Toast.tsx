import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { messageOf } from '../forms/useAttempt';

interface ToastProps {
  children: string;
  /** With an action, the toast stays for as long as it is rendered. */
  action?: { label: string; onPress: () => void };
  onExpire?: () => void;
}

export function Toast({ children, action, onExpire = () => undefined }: ToastProps): ReactElement {
  return (
    <Snackbar
      visible
      role="alert"
      action={action && { ...action, contentStyle: styles.action }}
      duration={action ? Infinity : Snackbar.DURATION_MEDIUM}
      onDismiss={onExpire}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {children}
    </Snackbar>
  );
}

type Report = (task: Promise<unknown>, doneMessage?: string) => void;

const ReportContext = createContext<Report>(() => undefined);

/** For an action with no form of its own: shows why the task failed, or `doneMessage` once it is done. */
export const useReport = (): Report => useContext(ReportContext);

export function ReportProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<string>();
  const report = useCallback<Report>(
    (task, doneMessage) => void task.then(() => doneMessage, messageOf).then(setMessage),
    [],
  );
  return (
    <ReportContext value={report}>
      {children}
      {message !== undefined && (
        <Toast key={message} onExpire={() => setMessage(undefined)}>
          {message}
        </Toast>
      )}
    </ReportContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  toast: { width: '92%', maxWidth: 440, marginBottom: 16 },
  action: { minHeight: 44 },
});
