import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/components/figure/BrandMark';
import { Icon } from '@/components/ui';
import type { FileFormat } from '@/services/files';
import { createThemedStyles, radius, spacing } from '@/theme';

/** The relative widths of the bars that stand for each format's content, row by row. */
const CONTENT_ROWS: Record<FileFormat, number[][]> = {
  pdf: [[1], [1], [1]],
  csv: [
    [1, 1, 1],
    [1, 1, 1],
    [1, 1, 1],
  ],
  json: [
    [1, 6],
    [1, 6],
    [1, 6],
  ],
};

interface FileIllustrationProps {
  format: FileFormat;
  badge?: 'check' | 'alert';
}

/** A decorative sheet of paper with the Sixfold mark. */
export function FileIllustration({ format, badge }: FileIllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.sheet, styles.backSheet]} />
      <View style={styles.sheet}>
        <BrandMark width={48} />
        <View style={styles.rows}>
          {CONTENT_ROWS[format].map((widths, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {widths.map((flex, barIndex) => (
                <View key={barIndex} style={[styles.bar, { flex }]} />
              ))}
            </View>
          ))}
        </View>
      </View>
      {badge && (
        <View style={[styles.badge, badge === 'alert' && styles.alertBadge]}>
          <Icon name={badge} size={20} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { marginTop: spacing.md },
  sheet: {
    width: 112,
    height: 148,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  backSheet: {
    position: 'absolute',
    left: -spacing.sm,
    backgroundColor: colors.fill,
    transform: [{ rotate: '-6deg' }],
  },
  rows: { width: 72, gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.xs },
  bar: { height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  badge: {
    position: 'absolute',
    right: -spacing.lg,
    bottom: -spacing.md,
    padding: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
  alertBadge: { backgroundColor: colors.accent },
}));
