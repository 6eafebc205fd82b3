import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { tournamentSchema } from '#rules/schemas/tournaments.js';
import { useCreation } from '../../../api/creations';
import { useMe } from '../../../api/me';
import { Card } from '../../../components/Card';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormSubmit } from '../../../components/form/FormSubmit';
import { FormText } from '../../../components/form/FormText';
import { FormWallClock } from '../../../components/form/FormWallClock';
import { UnconfirmedForm } from '../../../components/form/Unconfirmed';
import { useRecordForm } from '../../../components/form/useRecordForm';
import { sportOptions } from '../../../utils/options';
import { FormPlace } from '../../places/components/FormPlace';
import { tournamentCreation, useEditTournament } from '../../tournaments/queries';
import { useMyGrounds } from '../queries';

const BLANK = {
  name: '',
  sport: null,
  startDate: '',
  endDate: '',
  groundId: null,
  locationText: '',
  description: '',
  entryInfo: '',
};

/** Edits `tournament`, or with none creates one. */
export function TournamentEditor({ tournament }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: tournamentSchema,
    record: tournament,
    blank: { ...BLANK, cityId: useMe().cityId },
    creation: useCreation(tournamentCreation),
    save: useEditTournament(tournament?.id).mutateAsync,
    onSaved({ id }) {
      if (!navigation.isFocused()) return;
      if (tournament) navigation.goBack();
      else navigation.replace('TournamentDetail', { tournamentId: id });
    },
  });
  if (form.unconfirmed) return <UnconfirmedForm form={form} />;
  const field = (name) => ({ form, name, label: t(`tournaments.${name}`) });

  // Most tournaments last a day, so the end follows the start until it is later.
  function followStart(startDate) {
    if (form.getValues('endDate') >= startDate) return;
    const shouldValidate = form.formState.isSubmitted;
    form.setValue('endDate', startDate, { shouldDirty: true, shouldValidate });
  }

  return (
    <>
      <Card variant="form">
        <FormText {...field('name')} max={MAX_LENGTH.name} autoCapitalize="words" />
        <FormChoice {...field('sport')} options={sportOptions(t)} />
        <FieldPair>
          <FormWallClock {...field('startDate')} mode="date" onChange={followStart} />
          <FormWallClock {...field('endDate')} mode="date" />
        </FieldPair>
        <Venue form={form} />
      </Card>
      <Card variant="form">
        <FormText
          {...field('entryInfo')}
          placeholder={t('tournaments.entryPlaceholder')}
          max={MAX_LENGTH.description}
          multiline
          optional
        />
        <FormText {...field('description')} max={MAX_LENGTH.description} multiline optional />
      </Card>
      <FormSubmit form={form} title={t(tournament ? 'tournaments.save' : 'tournaments.create')} />
    </>
  );
}

function Venue({ form }) {
  const { t } = useTranslation();
  const groundId = useWatch({ control: form.control, name: 'groundId' });
  const options = (useMyGrounds().data ?? [])
    .filter(({ id, active }) => active || id === groundId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {options.length > 0 && (
        <FormChoice
          form={form}
          name="groundId"
          label={t('tournaments.venue')}
          options={[...options, { value: null, label: t('tournaments.elsewhere') }]}
        />
      )}
      {!groundId && (
        <>
          <FormText
            form={form}
            name="locationText"
            label={t('tournaments.locationText')}
            icon="map-marker-outline"
            max={MAX_LENGTH.location}
            optional
          />
          <FormPlace form={form} />
        </>
      )}
    </>
  );
}
