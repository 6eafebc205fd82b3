import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Failure } from '../../../components/Failure';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useResetLinks } from '../queries';

/** Ends a team's answer links. `removedName` is whose removal it follows, if anyone's. */
export function ResetLinksSheet({ teamId, removedName, onClose }) {
  const { t } = useTranslation();
  const reset = useResetLinks(teamId);
  return (
    <Sheet visible title={t('rosters.links.title')} onClose={onClose}>
      {reset.isSuccess ? (
        <>
          <Callout tone="success" message={t('rosters.links.done')} />
          <Button title={t('rosters.links.close')} onPress={onClose} />
        </>
      ) : (
        <>
          {removedName && (
            <Text variant="strong">{t('rosters.links.afterRemoval', { name: removedName })}</Text>
          )}
          <Text color="secondary">{t('rosters.links.consequence')}</Text>
          <Failure error={reset.error} onRetry={reset.retry} />
          <Button
            write
            title={t('rosters.links.confirm')}
            busy={reset.isPending}
            onPress={() => reset.mutate()}
          />
          <Button
            variant="secondary"
            title={t('rosters.links.keep')}
            disabled={reset.isPending}
            onPress={onClose}
          />
        </>
      )}
    </Sheet>
  );
}
