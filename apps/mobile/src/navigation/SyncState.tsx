import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncStatus } from '@msd/state';
import { Icon, RADIUS, SPACE, Text, Touchable, useColors, useFormat } from '@msd/ui';

/** The foot of the side list: the connection, edits waiting, and what is saved for offline use. A tap syncs. */
export function SyncState(): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const { online, editsWaiting, savedAt, saving, syncNow } = useSyncStatus();
  const problems = [!online && 'Offline', editsWaiting > 0 && `${format.count(editsWaiting, 'edit')} waiting`];
  const summary = problems.filter(Boolean).join(' · ');
  const notSaved = saving ? 'Saving for offline…' : 'Not saved for offline yet';

  return (
    <Touchable
      testID="sync-state"
      accessibilityHint="Syncs now"
      onPress={syncNow}
      style={[styles.box, { borderColor: colors.border }]}
    >
      <Icon
        name={!online ? 'cloud-off-outline' : summary ? 'cloud-upload-outline' : 'cloud-check-outline'}
        color={colors.tone[summary ? 'watch' : 'good'].text}
      />
      <View style={styles.words}>
        <Text variant="strong">{summary || 'Up to date'}</Text>
        <Text variant="caption">{savedAt ? `Saved for offline at ${format.time(savedAt)}` : notSaved}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    margin: SPACE.sm,
    paddingHorizontal: 10,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  words: { flex: 1 },
});
