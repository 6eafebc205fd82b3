import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../../api/session';
import { Callout } from '../../../components/Callout';
import { Page } from '../../../components/Page';
import { space } from '../../../theme/tokens';
import { InvitedTo } from '../../rosters/components/InvitedTo';
import { Brand } from '../components/Brand';
import { CodeStep } from '../components/CodeStep';
import { ContactStep } from '../components/ContactStep';

export function SignIn() {
  const { t } = useTranslation();
  const { expired, deleted } = useSession();
  const [{ contact, resendAt }, setSent] = useState({ contact: '' });
  return (
    <Page contentStyle={styles.centred}>
      <Brand compact={Boolean(resendAt)} />
      <InvitedTo />
      {resendAt ? (
        <CodeStep
          contact={contact}
          resendAt={resendAt}
          onChangeContact={() => setSent({ contact })}
        />
      ) : (
        <>
          {expired && <Callout tone="warning" message={t('auth.expired')} />}
          {deleted && <Callout tone="success" message={t('auth.deleted')} />}
          <ContactStep contact={contact} onSent={setSent} />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center', paddingTop: space.xxl } });
