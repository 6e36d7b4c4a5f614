import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../components/Icon';
import { LinkText } from '../components/LinkText';
import { SPACE, TOUCH_TARGET } from '../theme/tokens';

interface BreadcrumbsProps {
  /** From the widest view to the present one, which is never a link. */
  steps: { label: string; onPress?: () => void }[];
}

export function Breadcrumbs({ steps }: BreadcrumbsProps): ReactElement {
  return (
    <View role="navigation" aria-label="Breadcrumbs" style={styles.trail}>
      {steps.map(({ label, onPress }, index) => (
        <View key={index} style={styles.step}>
          {index > 0 && <Icon name="chevron-right" size={18} />}
          <View style={styles.name}>
            <LinkText onPress={index < steps.length - 1 ? onPress : undefined} numberOfLines={1}>
              {label}
            </LinkText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  trail: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACE.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: TOUCH_TARGET, maxWidth: '100%' },
  name: { flexShrink: 1 },
});
