import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PickerField } from '../../../components/form/PickerField';
import { useGround } from '../queries';
import { GroundChooser } from './GroundChooser';

/** An optional listed ground for a `sport`, bound to the form's `groundId`. */
export function FormGround({ form, sport, onChosen }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'groundId' });
  const [open, setOpen] = useState(false);
  const name = useGround(field.value).data?.name ?? t('grounds.one');
  return (
    <>
      <PickerField
        label={t('grounds.field.label')}
        icon="stadium-variant"
        value={field.value ? name : undefined}
        placeholder={t('grounds.field.choose')}
        hint={t(field.value ? 'grounds.field.notBooked' : 'grounds.field.hint')}
        error={fieldState.error?.message}
        onPress={() => setOpen(true)}
      />
      {field.value ? (
        <Button
          compact
          variant="quiet"
          icon="close"
          title={t('grounds.field.remove')}
          onPress={() => field.onChange(null)}
        />
      ) : null}
      {open && (
        <GroundChooser
          preset={{ sport }}
          onClose={() => setOpen(false)}
          onChoose={({ id }) => {
            field.onChange(id);
            onChosen();
          }}
        />
      )}
    </>
  );
}
