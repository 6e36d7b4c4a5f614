import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { Remark } from '../format/remarks';
import { FONT_FAMILY, useScheme } from '../theme/themes';
import { type Colors, PALETTES, type Tone, TYPE } from '../theme/tokens';

export type TextVariant = keyof typeof TYPE;

interface TextProps extends NativeTextProps {
  /** figure 26, title 20, heading 15, body (the default) and strong 14, label 13, caption 12. */
  variant?: TextVariant;
  /** A caption is muted unless it has a tone. */
  tone?: Tone | 'muted' | 'link';
  /** Right-aligned, with digits of equal width. */
  numeric?: boolean;
}

export function Text({ variant = 'body', tone, numeric, style, ...props }: TextProps): ReactElement {
  const shade = SHADES[useScheme()][tone ?? (variant === 'caption' ? 'muted' : 'plain')];
  return <NativeText {...props} style={[styles.font, styles[variant], numeric && styles.numeric, shade, style]} />;
}

/** A remark in its tone, such as a change from `changeRemark` or a pace from `paceRemark`. */
export function RemarkLabel({ remark, style }: { remark: Remark } & Pick<TextProps, 'style'>): ReactElement {
  const spoken = remark.spoken !== undefined && ({ role: 'img', 'aria-label': remark.spoken } as const);
  return (
    <Text variant="label" tone={remark.tone ?? 'neutral'} style={style} {...spoken}>
      {remark.text}
    </Text>
  );
}

const shadesOf = ({ text, muted, link, tone }: Colors) =>
  StyleSheet.create({
    plain: { color: text },
    muted: { color: muted },
    link: { color: link },
    good: { color: tone.good.text },
    watch: { color: tone.watch.text },
    bad: { color: tone.bad.text },
    info: { color: tone.info.text },
    neutral: { color: tone.neutral.text },
  });
/** Made ahead, since a browser works out an inline style again for each text that it draws. */
const SHADES = { light: shadesOf(PALETTES.light), dark: shadesOf(PALETTES.dark) };

const styles = StyleSheet.create({
  ...TYPE,
  font: { fontFamily: FONT_FAMILY },
  numeric: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
