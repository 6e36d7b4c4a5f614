import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { useColors } from '../theme/themes';
import { RADIUS, SPACE } from '../theme/tokens';

import { Button } from './Button';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  visible: boolean;
  /** The question: "Delete this note?" */
  title: string;
  message?: string;
  /** The verb: "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  /** Something will be lost, so the button is red. */
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement | null {
  const colors = useColors();
  if (!visible) return null;
  return (
    <Overlay label={title} dimmed onDismiss={onCancel}>
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <ScrollView>
            <Text tone="muted">{message}</Text>
          </ScrollView>
        ) : null}
        <View style={styles.actions}>
          <Button label={cancelLabel} onPress={onCancel} />
          <Button label={confirmLabel} kind={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    margin: 'auto',
    width: '88%',
    maxWidth: 420,
    maxHeight: '80%',
    gap: SPACE.md,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACE.sm, marginTop: SPACE.sm },
});
