import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../../api/session';
import { newKey } from '../../../api/write';
import { Callout } from '../../../components/Callout';
import { Page } from '../../../components/Page';
import { space } from '../../../theme/tokens';
import { Brand } from '../components/Brand';
import { CodeStep } from '../components/CodeStep';
import { ContactStep } from '../components/ContactStep';
import { InvitedTo } from '../components/InvitedTo';
import { useCodeRequest } from '../useCodeRequest';
import { useCameForMatch, useInvitation } from '../useInvitation';

export function SignIn() {
  const { t } = useTranslation();
  const { expired, deleted } = useSession();
  const [request, keepRequest] = useCodeRequest();
  const [contact, setContact] = useState('');
  const invitedTo = useInvitation();
  const forMatch = useCameForMatch();
  if (request === undefined) return null;

  function changeContact() {
    setContact(request.contact);
    keepRequest(null);
  }

  return (
    <Page contentStyle={styles.centred}>
      <Brand compact={Boolean(request || invitedTo || forMatch || expired || deleted)} />
      {invitedTo && <InvitedTo username={invitedTo} />}
      {request ? (
        <CodeStep
          request={request}
          onResent={(asked) => keepRequest({ ...request, ...asked })}
          onSignedIn={() => keepRequest(null)}
          onChangeContact={changeContact}
        />
      ) : (
        <>
          {forMatch && !expired && <Callout message={t('auth.forMatch')} />}
          {expired && <Callout tone="warning" message={t('auth.expired')} />}
          {deleted && <Callout tone="success" message={t('auth.deleted')} />}
          <ContactStep
            contact={contact}
            onAsked={(asked) => keepRequest({ ...asked, retryKey: newKey() })}
          />
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center', paddingTop: space.xxl } });
