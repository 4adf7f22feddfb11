import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from './CheckMark';
import { ListRow, type ListRowProps } from './ListRow';
import { RADII } from '../constants/layout';
import { useHaptics } from '../hooks/useHaptics';
import { createThemedStyles } from '../hooks/useTheme';

interface SelectionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  isChecked: boolean;
  onPress: () => void;
}

function SelectionRow({
  isChecked,
  onPress,
  ...rowProps
}: SelectionRowProps & ListRowProps): ReactElement {
  const haptics = useHaptics();
  function handlePress(): void {
    haptics?.playTick();
    onPress();
  }
  return <ListRow {...rowProps} aria-checked={isChecked} onPress={handlePress} />;
}

export function CheckboxRow(props: SelectionRowProps): ReactElement {
  return (
    <SelectionRow
      {...props}
      role="checkbox"
      titleColor={props.isChecked ? 'textSecondary' : 'text'}
      leading={<CheckMark isChecked={props.isChecked} />}
      trailing={null}
    />
  );
}

/** Belongs in a view with the `radiogroup` role and a label. */
export function RadioRow(props: SelectionRowProps): ReactElement {
  return (
    <SelectionRow {...props} role="radio" trailing={<CheckMark isChecked={props.isChecked} />} />
  );
}

/** The whole row is the switch, which gives it a large target and one stop for screen readers. */
export function SwitchRow(props: SelectionRowProps): ReactElement {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, props.isChecked && styles.checkedTrack]}>
      <View style={[styles.thumb, props.isChecked && styles.checkedThumb]} />
    </View>
  );
  return <SelectionRow {...props} role="switch" trailing={indicator} />;
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.controlBorder },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.surface },
  checkedThumb: { backgroundColor: colors.onAccent },
}));
