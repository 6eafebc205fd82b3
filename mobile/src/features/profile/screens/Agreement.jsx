import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { PolicyLinks } from '../../../components/PolicyLinks';
import { Section } from '../../../components/Section';
import { Terms } from '../components/Terms';
import { useAgreeToTerms } from '../queries';
import { useAskToSignOut } from '../useAskToSignOut';

/** Asks someone whose profile was made without agreeing to the terms. */
export function Agreement() {
  const { t } = useTranslation();
  const agreement = useAgreeToTerms();
  const askToSignOut = useAskToSignOut();
  const agree = () => agreement.mutate();
  return (
    <Page header={<Header title={t('help.beforeYouGoOn')} />}>
      <Terms />
      <Failure error={agreement.error} onRetry={agree} />
      <Button write title={t('help.agree')} busy={agreement.isPending} onPress={agree} />
      <Section title={t('help.ifNot')}>
        <PolicyLinks pages={['deleteAccount']} />
        <Button variant="quiet" title={t('profile.signOut')} onPress={askToSignOut} />
      </Section>
    </Page>
  );
}
