import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isCatchAllId, type Named } from '@msd/domain';
import { Button, IconButton, SPACE, Text, useColors, useIsNarrow } from '@msd/ui';

import { useOpen } from '../../frame';

const PROFILES = {
  customer: { title: 'Customer 360', icon: 'domain' },
  salesperson: { title: 'Salesperson 360', icon: 'account-tie-outline' },
} as const;

interface ProfileProps {
  kind: keyof typeof PROFILES;
  record: Named;
}

export function ProfileButton({ kind, record }: ProfileProps): ReactElement | null {
  const open = useOpen();
  const { title, icon } = PROFILES[kind];
  const Control = useIsNarrow() ? IconButton : Button;
  return isCatchAllId(record.id) ? null : <Control label={title} icon={icon} onPress={() => open[kind](record.id)} />;
}

/**
 * A name in a row that drills down. A tap on the name drills too, so the link to the profile is the icon beside it.
 * A phone has no room for that, and gets a `ProfileButton` on the next screen.
 */
export function DrillName({ kind, record }: ProfileProps): ReactElement {
  const open = useOpen();
  const { link } = useColors();
  const hasLink = !useIsNarrow() && !isCatchAllId(record.id);
  const { title, icon } = PROFILES[kind];
  return (
    <View style={styles.cell}>
      <Text variant="strong" numberOfLines={3} style={styles.name}>
        {record.name}
      </Text>
      {hasLink && (
        <IconButton
          icon={icon}
          color={link}
          label={`${title} of ${record.name}`}
          onPress={() => open[kind](record.id)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, minWidth: 0 },
  link: { marginVertical: -SPACE.sm, marginRight: -SPACE.sm },
});
