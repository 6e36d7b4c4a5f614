import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from 'react-native-paper';

import type { Role } from '@msd/domain';
import { useSession } from '@msd/state';
import { Text, useColors } from '@msd/ui';

export const ROLE_NAMES: Record<Role, string> = {
  salesperson: 'Salesperson',
  manager: 'Manager',
  management: 'Management',
};

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

export function UserBadge(): ReactElement | null {
  const colors = useColors();
  const session = useSession();
  if (!session) return null;
  return (
    <View style={styles.badge}>
      <Avatar.Text
        aria-hidden
        size={42}
        label={initialsOf(session.name)}
        color={colors.onPrimary}
        labelStyle={styles.initials}
      />
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={2}>
          {session.name}
        </Text>
        <Text variant="caption">{ROLE_NAMES[session.role]}</Text>
        <Text variant="caption" numberOfLines={1}>
          {session.companyName}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  initials: { fontSize: 14 },
  words: { flex: 1 },
});
