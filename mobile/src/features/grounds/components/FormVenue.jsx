import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_LENGTH } from '#rules/limits.js';
import { FormText } from '../../../components/form/FormText';
import { Icon } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { colors, sizes, space } from '../../../theme/tokens';
import { useGround } from '../queries';
import { GroundChooser } from './GroundChooser';

/**
 * Where a match is played: any typed place or a listed ground for the `sport`, each replacing the
 * other. It is bound to the form's `locationText` and `groundId`. `booked` says that the team has the
 * ground at that time.
 */
export function FormVenue({ form, sport, booked }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'groundId' });
  const [choosing, setChoosing] = useState(false);
  const groundId = field.value;

  function choose({ id }) {
    if (id === groundId) return;
    field.onChange(id);
    form.setValue('locationText', '', { shouldDirty: true });
  }

  return (
    <>
      <FormText
        form={form}
        name="locationText"
        label={t('grounds.field.label')}
        placeholder={t(groundId ? 'grounds.field.instead' : 'grounds.field.placeholder')}
        icon="map-marker-outline"
        max={MAX_LENGTH.location}
        optional
        onChangeText={(text) => text.trim() && field.onChange(null)}
        hint={groundId && !booked && t('grounds.field.notBooked')}
        {...(fieldState.error && { error: fieldState.error.message })}
        top={groundId && <ChosenGround id={groundId} onRemove={() => field.onChange(null)} />}
        trailing={
          <Tappable
            label={t('grounds.field.browseLabel')}
            onPress={() => setChoosing(true)}
            style={styles.action}
          >
            <Text variant="label" color="accent">
              {t('grounds.field.browse')}
            </Text>
          </Tappable>
        }
      />
      {choosing && (
        <GroundChooser preset={{ sport }} onClose={() => setChoosing(false)} onChoose={choose} />
      )}
    </>
  );
}

function ChosenGround({ id, onRemove }) {
  const { t } = useTranslation();
  const name = useGround(id).data?.name ?? t('grounds.one');
  return (
    <View style={styles.ground}>
      <Icon name="stadium-variant" size={sizes.icon.sm} color={colors.accent} />
      <Text variant="input" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      <Tappable label={t('grounds.field.remove')} onPress={onRemove} style={styles.action}>
        <Icon name="close" size={sizes.icon.sm} color={colors.secondary} />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    width: '100%',
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: sizes.hairline,
    borderColor: colors.line,
  },
  name: { flex: 1, paddingVertical: space.xs },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
