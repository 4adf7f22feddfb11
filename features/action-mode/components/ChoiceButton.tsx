import { useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';

import { LargeChoiceRow } from './LargeRow';

interface ChoiceButtonProps {
  label: string;
  sheetTitle: string;
  options: { id: string; title: string; detail: string | null }[];
  selectedId: string;
  onSelect: (id: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Opens a sheet of `options`. Renders nothing when there is no second option to choose. */
export function ChoiceButton({
  label,
  sheetTitle,
  options,
  selectedId,
  onSelect,
  style,
}: ChoiceButtonProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2) return null;

  function handleSelect(id: string): void {
    setIsOpen(false);
    onSelect(id);
  }

  return (
    <>
      <Button
        label={label}
        variant="secondary"
        size="large"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={sheetTitle}>
        <View role="radiogroup" aria-label={sheetTitle}>
          {options.map(({ id, title, detail }) => (
            <LargeChoiceRow
              key={id}
              role="radio"
              title={title}
              detail={detail}
              isChecked={id === selectedId}
              onPress={() => handleSelect(id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
