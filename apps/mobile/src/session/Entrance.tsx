import type { ReactElement, ReactNode } from 'react';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, RADIUS, SPACE, Text, useColors } from '@msd/ui';

import icon from '../../assets/icon.png';

interface EntranceProps {
  title: string;
  caption?: string;
  children: ReactNode;
  /** Under the form's card. */
  below?: ReactNode;
}

/** The page around Sign In, Reset and the lock. */
export function Entrance({ title, caption, children, below }: EntranceProps): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { backgroundColor: colors.ground }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top }}
        contentContainerStyle={[styles.scroller, { paddingBottom: bottom + SPACE.lg }]}
      >
        <View style={styles.column}>
          <View style={styles.brand}>
            <Image source={icon} alt="" aria-hidden style={styles.icon} />
            <View style={styles.words}>
              <Text variant="figure">Metal Sales</Text>
              <Text tone="muted">Sales, stock and orders from your ERP</Text>
            </View>
          </View>
          <Card style={styles.card}>
            <View>
              <Text variant="title" role="heading" aria-level={1}>
                {title}
              </Text>
              {caption ? <Text tone="muted">{caption}</Text> : null}
            </View>
            {children}
          </Card>
          {below}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** Why the password form takes no tries for now, or null if it does. */
export function lockoutText(seconds: number): string | null {
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return seconds > 0 ? `Too many failed attempts. Try again in ${left}.` : null;
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0 },
  scroller: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  column: { width: '100%', maxWidth: 420, gap: SPACE.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginBottom: SPACE.sm },
  icon: { width: 56, height: 56, borderRadius: RADIUS.card },
  words: { flex: 1 },
  card: { gap: SPACE.md, padding: SPACE.xl },
});
