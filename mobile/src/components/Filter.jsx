import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { Chip, ChipGroup } from './Chip';
import { Sheet } from './Sheet';

export const FilterBar = ({ children }) => <View style={styles.bar}>{children}</View>;

/** A chip that shows `value`, or `any` while there is none, and opens `children(close)` in a sheet. */
export function Filter({ label, icon, value, any, fill, children }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={value || any}
        aria-label={t('common.valued', { label, value: value || any })}
        aria-checked={undefined}
        selected={Boolean(value)}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} fill={fill} title={label} onClose={close}>
        {open && children(close)}
      </Sheet>
    </>
  );
}

/** One of `options` (`{value, label, icon?}`), or null for `any`. */
export function ChoiceFilter({ label, icon, any, options, value, onChange }) {
  const chosen = options.find((option) => option.value === value);
  return (
    <Filter label={label} icon={chosen?.icon ?? icon} value={chosen?.label} any={any}>
      {(close) => (
        <ChipGroup
          label={label}
          options={[{ value: null, label: any }, ...options]}
          value={value ?? null}
          onChange={(choice) => {
            close();
            onChange(choice);
          }}
        />
      )}
    </Filter>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
