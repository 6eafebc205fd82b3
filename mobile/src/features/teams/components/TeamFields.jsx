import { useTranslation } from 'react-i18next';
import { MAX_LENGTH } from '#rules/limits.js';
import { Card } from '../../../components/Card';
import { FormChoice } from '../../../components/form/FormChoice';
import { FormText } from '../../../components/form/FormText';
import { skillOptions, sportOptions } from '../../../utils/options';
import { FormPlace } from '../../places/components/FormPlace';
import { UsernameField } from './UsernameField';

/** The fields of a team form. */
export function TeamFields({ form }) {
  const { t } = useTranslation();
  const field = (name) => ({ form, name, label: t(`teams.form.${name}`) });
  return (
    <>
      <Card variant="form">
        <FormText
          {...field('name')}
          icon="shield-outline"
          placeholder={t('teams.form.nameExample')}
          autoComplete="off"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('username')}
        />
        <UsernameField form={form} />
      </Card>
      <Card variant="form">
        <FormChoice {...field('sport')} options={sportOptions(t)} />
        <FormChoice {...field('skill')} segments options={skillOptions(t)} />
      </Card>
      <Card variant="form">
        <FormPlace form={form} />
      </Card>
      <Card variant="form">
        <FormText
          {...field('description')}
          multiline
          optional
          max={MAX_LENGTH.description}
          placeholder={t('teams.form.descriptionExample')}
        />
      </Card>
    </>
  );
}
