import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '../constants/layout';
import { createThemedStyles } from '../hooks/useTheme';

/** A tonal surface. Cards never nest. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** One card for related rows, with a divider between each pair of children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...viewProps} style={[styles.rowGroup, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rowGroup: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
