import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { QueryClientProvider } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createQueryClient } from '../api/cache';
import { useConfig } from '../api/deployment';
import { startLiveUpdates } from '../api/live';
import { useMeQuery } from '../api/me';
import { useSession } from '../api/session';
import { Header } from '../components/Header';
import { LayerHost } from '../components/layers/LayerHost';
import { Page } from '../components/Page';
import { NoData } from '../components/QueryState';
import { SignIn } from '../features/auth/screens/SignIn';
import { Agreement } from '../features/profile/screens/Agreement';
import { ProfileSetup } from '../features/profile/screens/ProfileSetup';
import { useProfileDraft } from '../features/profile/useProfileDraft';
import { Notifier } from '../services/notifier';
import { SignedIn } from './SignedIn';
import { forgetWaitingLink, releaseWaitingLink } from './waitingLink';

/** Sign-in and Profile Setup stand outside the navigator, so a link waits untouched behind them. */
export function SessionSwitch() {
  const { account, expired } = useSession();
  const [signedOutClient] = useState(createQueryClient);

  // A layout effect, so that it comes before any screen's first read.
  useLayoutEffect(() => (account ? startLiveUpdates(account) : undefined), [account]);

  const hasEntered = useRef(false);
  const onEnter = useCallback(() => {
    hasEntered.current = true;
    releaseWaitingLink();
  }, []);

  // Whoever signs in after a sign-out starts at the beginning, unless the link was never opened.
  const wasSignedIn = useRef(false);
  useEffect(() => {
    if (wasSignedIn.current && !account) {
      if (hasEntered.current && !expired) forgetWaitingLink();
      hasEntered.current = false;
      Notifier.reset();
    }
    if (account) Notifier.startWaking();
    wasSignedIn.current = Boolean(account);
  }, [account, expired]);

  return (
    <QueryClientProvider key={account?.id} client={account?.queryClient ?? signedOutClient}>
      <LayerHost>{account ? <ProfileSwitch onEnter={onEnter} /> : <SignIn />}</LayerHost>
    </QueryClientProvider>
  );
}

function ProfileSwitch({ onEnter }) {
  const { t } = useTranslation();
  const config = useConfig();
  const me = useMeQuery();
  const awaited = [config, me].find((query) => query.data === undefined);
  const draft = useProfileDraft(me.data);
  // Only the server's word asks. A copy kept by an earlier release lacks the field, and opens offline.
  const mustAgree = me.data?.termsAgreedAt === null;
  const isIn = !awaited && me.data !== null && !mustAgree;
  useEffect(() => {
    if (isIn) onEnter();
  }, [isIn, onEnter]);

  if (awaited) {
    return (
      <Page header={<Header title={t('terms.appName')} />}>
        <NoData query={awaited} />
      </Page>
    );
  }
  if (mustAgree) return <Agreement />;
  return isIn ? <SignedIn /> : draft && <ProfileSetup draft={draft} />;
}
