import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useSavedCustomers } from '@msd/state';
import { Card, Icon, SPACE, Text, TOUCH_TARGET, Touchable, useColors } from '@msd/ui';

const SHARE_OF_WINDOW = 0.35;

/** In place of a search that was never saved: the matching customers whose profiles open without a connection. */
export function SavedCustomers({
  q,
  onOpen,
}: {
  q: string | undefined;
  onOpen: (id: string) => void;
}): ReactElement | null {
  const customers = useSavedCustomers(q);
  const { border } = useColors();
  const { height } = useWindowDimensions();
  if (customers.length === 0) return null;
  return (
    <Card title="Saved on this device">
      <ScrollView style={{ maxHeight: height * SHARE_OF_WINDOW }} keyboardShouldPersistTaps="handled">
        {customers.map(({ id, name }) => (
          <Touchable key={id} onPress={() => onOpen(id)} style={[styles.row, { borderColor: border }]}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="caption">{id}</Text>
            <Icon name="chevron-right" />
          </Touchable>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: TOUCH_TARGET, borderTopWidth: 1 },
  name: { flex: 1 },
});
